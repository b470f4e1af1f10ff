export const danish = {
  countries: 'DK NO',
  transcribes: { ø: 'oe', å: 'aa', æ: 'ae' },
  spellings: [
    [/^sonder/, 'sønder'],
    [/^oster/, 'øster'],
  ],
  words: {
    given: `
      asbjørn åse bjarne bjørn geir håkon håvard jørgen jørn kjell mads morten øystein øyvind pål
      rune søren terje torbjørn trond`,
    surname: 'bjørnstad jørgensen løken møller nørgaard sæther sørensen',
    role: `
      direktør ejer indkøber ingeniør innkjøper leder rådgiver sælger salgschef salgsdirektør
      salgssjef selger sjef`,
    rank: 'administrerende daglig',
    place: 'aarhus bergen københavn odense stavanger trondheim',
    function: 'salg',
  },
};
