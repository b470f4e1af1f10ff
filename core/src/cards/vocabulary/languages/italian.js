export const italian = {
  countries: 'IT',
  spellings: [],
  words: {
    given: `
      alessandra alessandro alessia angelo carlo chiara claudio daniele davide emanuele enrico
      fabio federica federico filippo francesca francesco giacomo gianluca giorgio giovanni giulia
      giuseppe lorenzo luca luigi marco massimo matteo maurizio michela niccolò nicolò paola paolo
      pietro riccardo salvatore simone stefano valentina vincenzo`,
    surname: `
      bianchi colombo conti esposito ferrari gallo greco marino ricci romano rossi russo`,
    function: 'acquisti estero produzione qualità vendite',
    organisation: `
      agenzia azienda banca gruppo istituto officina politecnico ristorante società trattoria
      università`,
    place: 'bergamo bologna brescia firenze genova napoli padova verona',
    role: `
      addetto agente amministratore architetto avvocato commercialista consulente direttore
      direttrice fondatore geometra ingegnere progettista responsabile titolare`,
    unit: 'dipartimento divisione',
    trade: 'costruzioni impianti servizi sistemi',
    street: 'corso piazza viale',
  },
};
