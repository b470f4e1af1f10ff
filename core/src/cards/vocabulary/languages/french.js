export const french = {
  countries: 'FR BE LU CH',
  spellings: [],
  words: {
    given: `
      alain amélie anaïs andré antoine arnaud aurélie aurélien benoît bertrand bruno camille
      cécile cédric céline chloé christophe claude clémence clément didier dominique élise élodie
      émile émilie éric étienne fabrice florence franck françois françoise frédéric frédérique
      gaël gaëlle gérard gilles grégory guillaume hélène henri hervé inès isabelle jacques jérémy
      jérôme joël josé julien laurent léa léo loïc luc ludovic maëlle manon marcel mathieu
      mathilde maxime mélanie michaël michel mickaël nathalie nicolas noël olivier pascal philippe
      pierre raphaël régis rémi rémy rené romain sandrine sébastien serge séverine stéphane
      stéphanie sylvain sylvie théo thérèse thibault thierry valérie véronique virginie xavier
      yann yves`,
    surname: `
      bélanger béranger blanc bonnet chevalier côté dubois dupont durand faure fournier garnier
      gauthier girard guérin lambert laurent lefebvre lefèvre lemaître leroy lévesque ménard
      mercier moreau pérez petit prévost rousseau roux`,
    role: `
      acheteur acheteuse architecte assistante associé associée attachée avocat avocate chargé
      chargée chercheur cogérant comptable conseiller conseillere consultante coordinateur
      coordinatrice délégué déléguée développeur développeuse directeur directeur_général
      directrice directrice_générale dirigeant fondateur fondatrice formateur gérant gérante
      gestionnaire ingénieur ingénieure médecin notaire pdg président présidente professeur
      responsable secrétaire technicien technicienne`,
    rank: 'adjoint adjointe directeur_régional générale régionale',
    function: `
      achats affaires clientèle commerciale comptes développement études grands humaines marchés
      opérationnel projet projets qualité recherche ressources sécurité stratégie systèmes
      technique vente ventes`,
    unit: 'département',
    organisation: `
      agence atelier banque boulangerie cabinet école établissements groupe laboratoire
      laboratoires librairie maison société université`,
    trade: `
      assurances bâtiment conseil créations électricité électronique énergie équipements
      immobilier industrie ingénierie matériaux mécanique numérique santé voyages`,
    street: 'cedex chemin impasse quai rue',
    place: `
      belgique bordeaux bruxelles genève grenoble lausanne lille luxembourg lyon montpellier
      nantes rennes strasbourg toulouse`,
    patter: 'depuis notre nous vos votre',
  },
};
