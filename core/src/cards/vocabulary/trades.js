/** Words that name a kind of organisation. */
export const ORGANISATIONS = `
academy agencies agency alliance associates association authority bakers bakery bank bar bistro
board boutique brasserie brewery brewing bros brothers builders cafe cafeteria cantina caterers
center centre chamber chambers church cinema cleaners clinic clinics club collective college
commission committee company consortium constructions consultancy consultants contractors
cooperative corporation council creations deli designs developers diner distributors embassy
emporium engineers enterprise enterprises exports factory farm farms federation firm foundation
furnishers gallery garage grill grille group gym holding holdings hospital hospitals hotel hotels
impex industries infotech infra inn institute institution institutions jewelers jewellers lab
laboratories laboratory labs league library lounge mart mills ministries ministry motors museum
nursery opticals organisation organization osteria outfitters partners pharmacy pizzeria
polytechnic press printers productions properties pub publications publishers realtors realty
resort resorts restaurant salon school shop shoppe showroom society solutions sons spa store stores
studio studios systems tailors tavern taverna technologies theater theatre traders travels trust
union university ventures vineyards winery works workshop`;

/** Lines of business, common in company names and rare in people's. */
export const TRADES = `
accessories accounting acupuncture advertising advisors advisory aerospace agro air airlines
airways alterations aluminium animal antiques apparel appliances architects architectural
architecture art arts asset attorneys audio auto automation automobile automobiles automotive autos
aviation bakes banking barber bath bbq beauty beverages bicycle bike bikes bio biotech boats body
bodyshop book books bridal brokers building burgers cab cabinets cables cabs capital car cargo
carpentry carpet carpets cars catering cement cements ceramic ceramics chemical chemicals
chiropractic civil cleaning clothing cloud coaching cocina coffee collection collections components
computer computers computing concepts concrete construction consulting controls copiers copies
cosmetic cosmetics courier crafts credit cucina cuisine cutz cycles dairy dance dealers decor
decorators dental dentistry detailing devices diagnostic diagnostics digital dining distribution
doors drywall dynamics education educational electric electrical electricals electricians
electronic electronics energy entertainment environmental equipment equipments equity espresso
estate estates event events exchange exporters express eye eyecare eyewear fabrication fabrics
family fashion fashions fencing film films fitness flooring floral florist flowers food foods
footwear forex freight fund funding furniture games gardening garments gas gifts glass golf goods
granite granites graphic graphics grocery guitars hair handicrafts hardware health healthcare
heating herbal holidays home homes hospitality housing hvac hydraulics imaging importers imports
industrial industry informatics infrastructure inspection inspections instruments insulation
insurance interactive interior interiors internet investment investments janitorial jewellery
jewelry joinery kitchen kitchens landscape landscaping laser laundry law lawyers learning leasing
leather lending life lighting limo limousine loans locksmith machine machinery machines
manufacturers marble marine market masonry massage mechanical media medical medicals medicine metal
metals microsystems mining mobiles mobility mortgage motor movers moving multimedia music mutual
nail nails networks nursing nutrition oil online optic optical optics optometry organic
orthodontics orthopedics overseas packaging packers painting paints paper parts patent paving
pediatrics pest pet petroleum pharma pharmaceutical pharmaceuticals photo photography pictures
pilates pipes pizza plastic plastics plumbing plywood polymers pools power precision print printing
prints products promoters property publishing pumps radio real recycling remodeling removals rental
rentals repair roasters robotics roofing sanitary sarees scaffolding science sciences scientific
securities security semiconductor services shipping shoes signs silks software solar spares sports
springs staffing stationery steel steels storage structural suppliers supplies surgery surgical
survey sushi sweets system tanning taqueria tattoo tax taxi tea teknik telecom telecommunications
television textile textiles therapy tiles timber tire tires tools tourism tours towing toys trade
trading transport transportation travel trucking tutoring tyres upholstery veterinary video vision
water wealth wear web wedding welding wellness wholesale windows wine wines wireless xerox yoga`;

/** Words of slogans and notices. */
export const PATTER = `
a about above accredited affiliated after again all always an any anything anytime appointment
appointments approved are ask available be because before believe best better beyond bring bringing
by call camscanner can certificate choice closed come committed connecting contact creating daily
days dealer dealing deals dedicated delivering discount do done dream dreams driven easy empowering
established estd estimates etc ever every everyday everyone everything excellence exclusive fast
find finest follow free friday from future get go great guarantee guaranteed have helping here
hours how insured is iso just keep kinds largest leading let like love lowest made make makes
making matters me meets monday more most my needs never not now off offer on only open our out over
passion please proud provider providing referral referrals reliable right satisfaction saturday
scan scanned see serve serves serving simply since specialising specialists specialized
specializing stockist sunday than thank thanks that think this through thursday timings to today
together trusted tuesday types undertake up us visit want way we wednesday weekdays welcome what
when where who why will with without year years you your yours`;

/** Small words that tie the parts of a title or company name together. */
export const CONNECTORS =
  '& + and of for the in at und fur et de du des y e di i w ds do ve en och og';
