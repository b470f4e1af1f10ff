export const finnish = {
  countries: 'FI',
  spellings: [],
  words: {
    given: `
      antti janne jari juha jukka markku matti mika mikko päivi pekka sami sanna tiina tuomas
      väinö ville`,
    surname: `
      hämäläinen heikkilä järvinen kärkkäinen määttä mäkelä mäkinen niemelä nieminen seppälä`,
    role: `
      asiantuntija insinööri johtaja myyntipäällikkö päällikkö toimitusjohtaja yrittäjä`,
    place: 'espoo suomi tampere turku vantaa',
    function: 'myynti',
  },
};
