/** Words that name a kind of organisation. */
export const ORGANISATIONS = `
academy agencies agency alliance associates association authority bakers bakery bank bar bistro
board boutique brasserie brewery brewing bros brothers builders cafe cafeteria caterers center
centre chamber chambers church cinema cleaners clinic clinics club collective college commission
committee company consortium constructions consultancy consultants contractors cooperative
corporation council creations deli designs developers diner distributors embassy emporium engineers
enterprise enterprises exports factory farm farms federation firm foundation furnishers gallery
garage grill grille group gym holding holdings hospital hospitals hotel hotels impex industries
infotech infra inn institute institution institutions jewelers jewellers laboratories laboratory
lab labs league library lounge mart mills ministries ministry motors museum nursery opticals
organisation organization outfitters partners pharmacy pizzeria polytechnic press printers
productions properties pub publications publishers realtors realty resort resorts restaurant salon
school shop shoppe showroom society solutions sons spa store stores studio studios systems tailors
tavern technologies theater theatre traders travels trust union university ventures vineyards
winery works workshop agentur akademie apotheke autohaus backerei betrieb buro druckerei fabrik
gesellschaft gruppe hochschule institut kanzlei klinik klinikum praxis sparkasse stiftung
universitat verband verein verlag werk werke zentrum agence atelier banque cabinet ecole groupe
maison societe universite agencia banco empresa fundacion grupo instituto universidad universidade
agenzia azienda banca gruppo istituto officina politecnico ristorante trattoria universita groep
hogeschool stichting universiteit universitet agencja akademia apteka biuro centrum drukarnia
fabryka firma fundacja gabinet grupa hurtownia instytut kancelaria klinika pensjonat politechnika
pracownia przedsiebiorstwo przychodnia restauracja sklep stowarzyszenie szkola uniwersytet taverna cantina osteria
urzad wydawnictwo zaklad zaklady universitesi`;

/** Lines of business, common in company names and rare in people's. */
export const TRADES = `
accessories accounting acupuncture advertising advisors advisory aerospace agro air airlines
airways aluminium animal antiques apparel appliances architects architectural architecture art arts
asset attorneys audio auto automation automobile automobiles automotive aviation banking barber
bath bbq beauty beverages bicycle bike bikes bio biotech body book books bridal brokers building
cab cabinets cables cabs capital car cargo carpet carpets cars catering cement cements ceramics
chemical chemicals chiropractic civil cleaning cloud clothing coaching coffee collection
collections components computer computers computing concepts concrete construction consulting
controls cosmetic cosmetics courier crafts credit cuisine cycles dairy dance dealers decor
decorators dental dentistry devices diagnostic diagnostics digital dining distribution dynamics
education educational electric electrical electricals electronic electronics energy entertainment
environmental equipment equipments equity estate estates event events exchange exporters express
eye fabrication fabrics family fashion fashions film films fitness flooring floral florist flowers
food foods footwear freight fund funding furniture games garments gas gifts glass golf goods
granite granites graphic graphics grocery hair handicrafts hardware health healthcare heating
herbal holidays home homes hospitality housing hydraulics imaging importers imports industrial
industry informatics infrastructure inspection inspections instruments insurance interactive
interior interiors internet investment investments jewellery jewelry kitchen kitchens landscape
landscaping laser laundry law lawyers learning leasing leather lending life lighting loans machine
machinery machines manufacturers marble marine market massage mechanical media medical medicals
medicine metal metals microsystems mining mobiles mobility mortgage motor movers moving multimedia
music mutual nail nails networks nursing nutrition oil online optical optics optometry organic
orthodontics overseas packaging packers painting paints paper parts patent pest pet petroleum
pharma pharmaceutical pharmaceuticals photo photography pictures pipes pizza plastic plastics
plumbing polymers power precision print printing prints products promoters property publishing
pumps radio real recycling remodeling rental rentals repair robotics roofing sarees science
sciences scientific securities security semiconductor services shipping shoes signs silks software
solar spares sports springs staffing stationery steel steels storage structural suppliers supplies
surgery surgical survey sushi sweets system tattoo tax taxi tea telecom telecommunications
television textile textiles therapy tiles timber tire tires tools tourism tours towing toys trade
trading transport transportation travel trucking tyres veterinary video vision water wealth wear
web wedding welding wellness wholesale wine wines wireless xerox yoga anlagenbau automatisierung
bau elektro elektronik handel immobilien maschinenbau medien metallbau reisen stahl systeme technik
versicherung werbung assurances conseil immobilier industrie voyages construcciones industrias
seguros servicios sistemas soluciones tecnologia costruzioni impianti servizi sistemi bouw techniek
teknik budowlane budownictwo finanse handlowe kredyty meble nieruchomosci podrozy prawna rachunkowe
reklama reklamy serwis systemy ubezpieczenia uslugi uslugowe cocina cucina
insaat makina otomotiv sanayi ticaret
alterations autos bakes bodyshop boats burgers carpentry ceramic copiers copies cutz detailing
doors drywall electricians espresso eyecare eyewear fencing forex gardening guitars hvac insulation
janitorial joinery limo limousine locksmith masonry optic orthopedics paving pediatrics pilates
plywood pools removals roasters sanitary scaffolding tanning taqueria tutoring upholstery windows
budowlana budowlany geodezyjne kosmetyczny medyczne motoryzacja ogrodnicze optyczny stomatologia
stomatologiczny transportowe weterynaryjny`;

/** Words of slogans and notices. */
export const PATTER = `
a about above accredited affiliated after again all always an any anything anytime appointment
appointments approved are ask available be because before believe best better beyond bring bringing
by call can certificate choice closed come committed connecting contact creating days dealer deals
dedicated delivering discount do done dream dreams driven easy empowering established estd
estimates etc ever every everyone everything excellence fast find follow free friday from future
get go great guarantee guaranteed have helping here hours how insured is iso just keep kinds let
like love made make makes making matters me meets monday more most my needs never not now off offer
on only open our out over passion please proud providing provider referral referrals reliable right
satisfaction saturday scan scanned see serve serving simply since specialising specialists
specialized specializing stockist sunday than thank thanks that think this through thursday timings
to today together trusted tuesday types undertake up us visit want way we wednesday welcome what
when where who why will with without year years you your yours camscanner ihr ihre sie seit unsere
wir mit alles nous notre votre vos depuis desde nuestro dla nasz twoj twoja twoje zapraszamy czynne
godziny oferujemy daily dealing everyday exclusive finest leading lowest largest serves weekdays`;

/** Small words that tie the parts of a title or company name together. */
export const CONNECTORS =
  '& + and of for the in at und fur et de du des y e di i w ds do ve en och og';
