export const swedish = {
  countries: 'SE',
  spellings: [
    [/(?<=.{2})strom$/, 'ström'],
    [/^sjo/, 'sjö'],
    [/^soder/, 'söder'],
    [/^bjork/, 'björk'],
    [/(?<=.{2})lof$/, 'löf'],
  ],
  words: {
    given: `
      åke anders åsa astrid bengt björn bo elin fredrik göran gösta gunnar gustav håkan henrik
      jesper johan jörgen kari knut lars leif linnea magnus malin måns märta mårten mats
      mattias mette mikael morten niclas niels niklas nils ola ole örjan pär per pernilla rasmus
      sören stig timo torbjörn ulf`,
    surname: `
      åberg åkesson åström bäckström engström håkansson jönsson lönn mårtensson öberg öhman`,
    role: `
      advokat affärsutvecklare ägare ansvarig ansvarlig delägare direktör försäljningschef
      grundare ingenjör inköpare inköpschef konsulent konsult ledare ordförande rådgivare säljare
      säljchef utvecklare vd`,
    rank: 'verkställande',
    function: 'försäljning inköp',
    street: 'gatan vägen',
    place: 'göteborg linköping malmö södertälje uppsala västerås',
    unit: 'avdelning',
  },
};
