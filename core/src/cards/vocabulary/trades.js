/** Words that name a kind of organisation. */
export const ORGANISATIONS = `
academy agencies agency alliance associates association authority bakehouse bakers bakery bank bar
barbershop bistro board bookshop bookstore boutique brasserie brewery brewing bros brothers buffet
builders cafe cafeteria canteen cantina caterers center centre chamber chambers chemists church
cinema cleaners clinic clinics club collective college commission committee company consortium
constructions consultancy consultants contractors cooperative corporation council creamery
creations deli designs developers dhaba diner distributors eatery embassy emporium engineers
enterprise enterprises exports factory farm farms federation firm foundation foundry furnishers
gallery garage grill grille group guesthouse gym holding holdings hospital hospitals hostel hotel
hotels impex industries infotech infra inn institute institution institutions jewelers jewellers
lab laboratories laboratory labs laundromat league library lounge mart mills ministries ministry
motel motors museum nursery opticals organisation organization osteria outfitters parlor parlour
partners patisserie pharmacy pizzeria polytechnic press printers productions properties pub
publications publishers ranch realtors realty resort resorts restaurant salon saloon school shop
shoppe showroom society solutions sons spa steakhouse store stores studio studios supermarket
surgeries systems tailors takeaway tavern taverna tearoom technologies theater theatre traders
travels trust union university ventures vineyards winery works workshop`;

/** Lines of business, common in company names and rare in people's. */
export const TRADES = `
accessories accounting acupuncture advertising advisors advisory aerospace agro air airlines
airways alterations aluminium animal antiques apparel appliances architects architectural
architecture art arts asset attorneys audio auto automation automobile automobiles automotive autos
aviation bagels bakeries bakes banking barber bath bbq beard beauty beverages bicycle bike bikes
bio biotech blinds boats body bodyshop book books borewells breakfast bridal brokers building
burgers cab cabinets cables cabs cakes candles capital car cargo carpentry carpet carpets cars
catering cement cements ceramic ceramics chemical chemicals chiropractic civil cleaning clothing
cloud coaching cocina cocktails coffee collection collections components computer computers
computing concepts concrete confectionery construction consulting controls copiers copies cosmetic
cosmetics courier crafts credit cucina cuisine curtains cutz cycles dairy dance dealers decor
decorators dental dentistry desserts detailing devices diagnostic diagnostics digital dining
distribution donuts doors dresses drinks drywall dynamics education educational electric electrical
electricals electricians electronic electronics embroidery energy entertainment environmental
equipment equipments equity espresso estate estates event events exchange exporters express eye
eyecare eyewear fabrication fabrics facials family fashion fashions fencing film films fireplaces
fitness flooring floral florist flowers food foods footwear forex freight fund funding furniture
games gardening garments gas gelato gifts glass golf goods granite granites graphic graphics
groceries grocery guitars hair haircuts hairdressing handicrafts hardware health healthcare heating
herbal holidays home homes hospitality housing hvac hydraulics imaging importers imports industrial
industry informatics infrastructure inspection inspections instruments insulation insurance
interactive interior interiors internet investment investments janitorial jewellery jewelry joinery
kebab kitchen kitchens landscape landscaping laser laundry law lawyers learning leasing leather
lending life lighting limo limousine lingerie liquor loans locksmith lunch machine machinery
machines makeup manicure manufacturers marble marine market masonry massage mattresses mechanical
media medical medicals medicine metal metals microsystems mining mobiles mobility mortgage motor
movers moving multimedia music mutual nail nails namkeen networks noodles nursing nutrition oil
online optic optical optics optometry organic orthodontics orthopedics overseas packaging packers
painting paints paper parts pastries patent paving pediatrics pedicure perfumes pest pet petroleum
pharma pharmaceutical pharmaceuticals photo photography pictures pilates pipes pizza plastic
plastics plumbing plywood polymers pools power precision print printing prints products promoters
property publishing pumps radio real recycling remodeling removals rental rentals repair roasters
robotics roofing sandwiches sanitary sarees scaffolding science sciences scientific seafood
securities security semiconductor services shipping shirts shoes signs silks smoothies snacks
software solar spares spices sports springs staffing stationery steel steels storage structural
suits suppliers supplies surgery surgical survey sushi sweets system tacos tailoring tanning tapas
taqueria tattoo tax taxi tea teknik telecom telecommunications television textile textiles therapy
tiles timber tire tires tools tourism tours towing toys trade trading transport transportation
travel trucking tutoring tyres uniforms upholstery veterinary video vision watches water waxing
wealth wear web wedding welding wellness wholesale windows wine wines wireless xerox yoga`;

/** Words of slogans and notices. */
export const PATTER = `
a about above accredited affiliated after again all always an any anything anytime appointment
appointments approved are ask authentic available be because before believe best better beyond
bring bringing by call camscanner can certificate choice closed come committed connecting contact
creating daily days dealer dealing deals dedicated delivering discount do done dream dreams driven
easy empowering established estd estimates etc ever every everyday everyone everything excellence
exclusive fast find finest follow free friday from future get go great guarantee guaranteed have
helping here homemade hours how insured is iso just keep kinds largest leading let like love lowest
made make makes making matters me meets monday more most my needs never not now off offer on only
open our out over passion please proud provider providing referral referrals reliable right
satisfaction saturday scan scanned see serve serves serving simply since specialising specialists
specialized specializing stockist sunday than thank thanks that think this through thursday timings
to today together trusted tuesday types undertake up us visit walk want way we wednesday weekdays
welcome what when where who why will with without year years you your yours`;

/** Small words that tie the parts of a title or company name together. */
export const CONNECTORS =
  '& + and of for the in at und fur et de du des y e di i w ds do ve en och og';
