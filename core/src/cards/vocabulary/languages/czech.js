export const czech = {
  countries: 'CZ SK',
  spellings: [
    [/(?<=.{2})ova$/, 'ová'],
    [/(?<=.{2}[sc]k)y$/, 'ý'],
    [/(?<=.{2}[ai])cek$/, 'ček'],
  ],
  words: {
    given: `
      alena aleš františek hana jaroslav jiří jitka kateřina ladislav lenka libor luboš lucie
      lukáš markéta matěj michaela miloš ondřej radek šárka stanislav štěpán tereza tomáš václav
      veronika vít vladimír vojtěch zdeněk zdeňka zuzana`,
    surname: `
      beneš bláha čech černá černý doležal dvořák dvořáková hájek horák horáková jelínek kovář
      král krejčí kříž kučera kučerová málek mareš marešová němcová němec novák nováková novotná
      novotný pokorná pokorný pospíšil procházka procházková růžička sedláček šimek svoboda urban
      veselá veselý zeman`,
    role: `
      asistentka inženýr jednatel jednatelka konstruktér majitel manažer manažerka nákupčí poradce
      předseda ředitel ředitelka specialista účetní vedoucí zástupce`,
    rank: `
      finanční generální marketingový obchodní projektová projektový regionální technický výkonná
      výkonný výrobní`,
    function: 'kvality nákupu oddělení představenstva prodeje společnosti výroby vývoje',
    organisation: 'společnost strojírny univerzita',
    trade: 'služby stavební systémy',
    street: 'náměstí třída ulice',
    place: 'bratislava brno česká_republika košice olomouc ostrava plzeň',
  },
};
