export const german = {
  countries: 'DE AT CH',
  transcribes: { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' },
  spellings: [
    [/fuhr(?=er|ung|end)/, 'führ'],
    [/geschaft/, 'geschäft'],
    [/buro/, 'büro'],
    [/itat(?=s|$)/, 'ität'],
    [/pruf/, 'prüf'],
    [/gerat(?=e)/, 'gerät'],
    [/losung/, 'lösung'],
    [/(?<=.{3})muller$/, 'müller'],
    [/(?<=.{3})hauser$/, 'häuser'],
    [/strabe$/, 'straße'],
  ],
  words: {
    given: `
      achim andré andreas anja annika antje armin axel beate benedikt bernd bernhard bettina
      birgit björn britta carsten christa christiane christoph claudia detlef dieter
      dietmar dirk dörte eberhard eckhard elke fabian felix florian franz friedrich gabriele georg
      gerd gerhard gisela gudrun günter günther hannes hans hansjörg harald hartmut heike heiko
      heiner heinrich heinz helmut herbert hermann holger horst hubert ines ingo ingrid jannik
      jens joachim jochen johann johannes jonas jörg jörn josef jürg jürgen jutta kai karin karl
      karsten käthe kathrin katja katrin kerstin klaus konstantin lena lothar lukas lutz manfred
      manuela markus martina matthias maximilian meike monika moritz nadine norbert norman olaf
      petra philipp rainer ralf reinhard renate rené roland rolf rüdiger rudolf sabine sebastian
      siegfried silke sonja sönke sören stefan stefanie steffen susanne sven tanja thorsten tilo
      tobias torsten udo ulrich ulrike ursula ute uwe volker werner wilfried wilhelm winfried
      wolfgang`,
    surname: `
      bäcker bär bauer becker böhm böhme böttcher braun brückner bühler büttner döring dürr
      fischer förster fröhlich fuchs gärtner göbel götz groß grün günzel hahn härtel heß höfer
      hofer horn huber hübner jäger jung kähler kaiser kämpf keller klein koch köhler könig körner
      köster krämer krause kröger krüger kühn kühne lange löffler lorenz lück lüdtke mäder maier
      mayer meier meyer möller mueller müller münch nägele otto pohl richter rößler röder römer
      rösch rösler roth sauer schäfer schäffer schmid schmidt schmitt schmitz schneider scholz
      schön schröder schröter schulz schütte schütz schütze schwarz seidel sommer späth stöhr
      strauß thöne voß vogel vogt wagner weber weiß weiss winkler winter wolf wörner ziegler`,
    role: `
      anwalt apotheker architekt architektin arzt ärztin assistent assistentin beauftragter
      berater beraterin betreuer betreuerin betriebswirt bevollmächtigter direktor direktorin
      disponent doktorand dozent eigentümer einkäufer einkäuferin entwickler fachanwalt facharzt
      fachärztin fachfrau fachkraft fachmann fachwirt fotograf fotografin geschaftsfuehrer
      geschäftsführende geschäftsführer geschäftsführerin geschäftsführung geschäftsleitung
      gesellschafter gestalter gründer gründerin gutachter heilpraktiker informatiker ingenieur
      ingenieurin inh inhaber inhaberin kauffrau kaufmann konstrukteur koordinator leiter leiterin
      leitung makler managerin meister mitarbeiter mitarbeiterin mitgründer monteur notar
      oberärztin physiotherapeut planer planerin präsident präsidentin prokurist prokuristin
      rechtsanwalt rechtsanwältin redakteur referent referentin repräsentant sachbearbeiter
      sachbearbeiterin sachverständiger sekretärin spezialist spezialistin techniker therapeutin
      tierärztin trainerin verkäufer verkäuferin vermittler vertreter vorsitzende vorsitzender
      vorstand wirtschaftsprüfer zahnarzt zahnärztin`,
    rank: `
      geschäftsführender kaufmännische kaufmännischer leitende leitender selbständiger
      selbstständiger stellv stellvertretender technische technischer wissenschaftliche
      wissenschaftlicher`,
    function: `
      außendienst aussendienst beratung betreuung buchhaltung einkauf entwicklung fertigung
      finanzen forschung innendienst instandhaltung kommunikation konstruktion kundendienst
      logistik öffentlichkeitsarbeit personalwesen produktion qualität qualitätsmanagement
      qualitätssicherung verkauf vertrieb`,
    unit: `
      abteilung bereich fachbereich fakultät geschäftsbereich geschäftsstelle lehrstuhl
      niederlassung`,
    organisation: `
      agentur akademie apotheke architekten autohaus bäckerei backstube betrieb brauerei brüder
      buchhandlung büro druckerei fabrik fahrschule gärtnerei gasthaus gasthof gaststätte gebrüder
      gesellschaft gruppe handelskammer hochschule ingenieurbüro ingenieure innung institut
      kanzlei klinik klinikum konditorei landratsamt manufaktur messe metzgerei ministerium
      pension praxis rechtsanwälte schlosserei schreinerei sparkasse spedition stadtwerke
      steuerberatung stiftung tischlerei universität verband verein verlag volksbank weingut werk
      werke werkstatt wirtshaus zentrum zimmerei`,
    trade: `
      anlagenbau automatisierung bau bedachungen blumen dekoration elektro elektronik
      elektrotechnik fahrzeuge fenster fliesen floristik friseur gartenbau geräte getränke handel
      haustechnik heizung immobilien kälte kosmetik küchen kunststoff lackierung lösungen
      maschinen maschinenbau medien metallbau möbel mode montage oberflächen physiotherapie
      reinigung reisen reparatur reparaturen sanitär schmuck stahl systeme technik türen
      verpackung versicherung versicherungen wärme wartung werbung werkzeuge zahnmedizin`,
    street: 'allee gasse platz postfach str straße strasse',
    landmark: 'damm gebäude gewerbegebiet industriegebiet ufer',
    connector: 'für',
    place: `
      aachen augsburg baden bayern bielefeld bochum bonn braunschweig chemnitz darmstadt duisburg
      düsseldorf erfurt erlangen freiburg göttingen graz heidelberg innsbruck karlsruhe kassel
      kiel köln linz lübeck magdeburg mainz mannheim münchen münster nürnberg osnabrück österreich
      potsdam regensburg saarbrücken salzburg tübingen ulm wiesbaden wuppertal würzburg zürich`,
    patter: `
      alles freitag ihr ihre mit montag öffnungszeiten samstag seit sie sprechzeiten termine
      unsere vereinbarung wir`,
  },
};
