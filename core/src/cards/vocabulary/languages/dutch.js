export const dutch = {
  countries: 'NL BE',
  spellings: [],
  words: {
    place: 'den_haag eindhoven gent groningen',
    role: `
      adviseur advocaat bedrijfsleider beheerder directeur eigenaar hoofd inkoper leider makelaar
      medewerker ontwikkelaar oprichter verkoper vertegenwoordiger voorzitter`,
    function: 'inkoop verkoop',
    unit: 'afdeling',
    organisation: `
      bakkerij bedrijf groep hogeschool kapsalon praktijk stichting universiteit universitet
      winkel`,
    trade: 'advies bouw installatie onderhoud techniek',
    street: 'laan postbus straat',
    given: `
      bas bram daan femke gert hendrik henk jeroen joost kees maarten marieke piet pieter ruud
      sander sanne thijs willem wim wouter`,
    surname: 'bakker bos jong smit visser vries',
  },
};
