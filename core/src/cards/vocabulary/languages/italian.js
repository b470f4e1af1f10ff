export const italian = {
  countries: 'IT',
  spellings: [],
  words: {
    given: `
      alberto alessandra alessandro alessia andrea angelo antonella carlo chiara claudio cristiano
      daniele davide domenico elisa emanuele enrico enzo fabio fabrizio federica federico filippo
      francesca francesco franco gabriele giacomo gianluca gianni giorgio giovanni giulia giuseppe
      ilaria lorenzo luca luigi marco massimo matteo maurizio mauro michela michele niccolò nicolò
      paola paolo pietro raffaele riccardo roberta salvatore silvano simone stefano tiziano
      tommaso valentina vincenzo vittorio`,
    surname: `
      bianchi colombo conti esposito ferrari gallo greco marino ricci romano rossi russo`,
    function: 'acquisti commerciale estero produzione qualità tecnico vendite',
    organisation: `
      agenzia agriturismo albergo azienda banca cantine farmacia fratelli gelateria gruppo
      industrie istituto officina officine panificio pasticceria politecnico ristorante società
      trattoria università`,
    place: 'bergamo bologna brescia firenze genova napoli padova verona',
    role: `
      addetto agente amministratore architetto avvocato commercialista consulente direttore
      direttrice fondatore geometra impiegato ingegnere presidente progettista responsabile socio
      titolare`,
    unit: 'dipartimento divisione',
    trade: `
      abbigliamento arredamenti assicurazioni costruzioni edilizia immobiliare impianti macchine
      meccanica meccaniche mobili servizi sistemi trasporti`,
    street: 'corso piazza viale',
    patter: 'aperto chiuso orario',
  },
};
