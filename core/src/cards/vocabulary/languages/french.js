export const french = {
  countries: 'FR BE LU CH',
  spellings: [],
  words: {
    given: `
      agnès alain amélie anaïs andré antoine arnaud aurélie aurélien aurore baptiste benoît
      bertrand brigitte bruno camille cécile cédric céline chantal chloé christophe claude
      clémence clément corinne cyril delphine didier dominique élise élodie émile émilie emmanuel
      emmanuelle éric étienne fabien fabrice florence florent franck françois françoise frédéric
      frédérique gaël gaëlle gérard gilles grégory guillaume hélène henri hervé inès isabelle
      jacques jérémy jérôme joël josé julien laetitia laure laurence laurent léa léo lionel loïc
      luc lucie ludovic maëlle manon marcel margaux marine martine mathieu mathilde maxime mélanie
      michaël michel mickaël muriel nathalie nicolas noël océane olivier pascal patrice pauline
      philippe pierre quentin raphaël régis rémi rémy rené romain sandrine sébastien serge
      séverine stéphane stéphanie sylvain sylviane sylvie théo thérèse thibault thierry valérie
      véronique virginie xavier yann yannick yoann yves`,
    surname: `
      bélanger béranger blanc bonnet chevalier côté dubois dupont durand faure fournier garnier
      gauthier girard guérin lambert laurent lefebvre lefèvre lemaître leroy lévesque ménard
      mercier moreau pérez petit prévost rousseau roux`,
    role: `
      acheteur acheteuse architecte artisan assistante associé associée attachée avocat avocate
      chargé chargée cheffe chercheur cogérant comptable conducteur conseiller conseillere
      consultante coordinateur coordinatrice délégué déléguée développeur développeuse directeur
      directeur_général directrice directrice_générale dirigeant fondateur fondatrice formateur
      gérant gérante gestionnaire graphiste infirmière ingénieur ingénieure juriste
      kinésithérapeute maître médecin notaire ostéopathe pdg photographe plombier président
      présidente professeur psychologue représentant responsable secrétaire technicien
      technicienne`,
    rank: 'adjoint adjointe directeur_régional générale régionale',
    function: `
      achats affaires clientèle commerciale comptes développement études grands humaines marchés
      opérationnel produit projet projets qualité recherche ressources sécurité stratégie systèmes
      technique vente ventes`,
    unit: 'département',
    organisation: `
      agence atelier auberge banque bijouterie bistrot boucherie boulangerie cabinet chambre
      charcuterie clinique compagnie crêperie domaine école entreprise épicerie établissements
      fédération groupe hôpital imprimerie laboratoire laboratoires librairie mairie maison
      menuiserie ministère pharmacie société traiteur université`,
    trade: `
      assurances bâtiment beauté carrosserie charpente chauffage coiffure conseil créations
      dépannage électricité électronique énergie équipements fleurs immobilier industrie
      ingénierie isolation maçonnerie matériaux mécanique numérique peinture plomberie rénovation
      santé transports travaux vins voyages`,
    street: 'cedex chemin impasse quai rue',
    place: `
      belgique bordeaux bruxelles genève grenoble lausanne lille luxembourg lyon montpellier
      nantes rennes strasbourg toulouse`,
    patter: `
      depuis devis gratuit lundi mardi notre nous ouvert rendez samedi sur vendredi vos votre`,
  },
};
