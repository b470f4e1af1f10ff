/** Words that mark an address even without a number. */
export const STREETS = `
adjacent apartment apartments apt apts ave avenue bazaar bazar behind beside bhavan bldg blvd
boulevard business_center business_centre business_park chowk colony complex dist distt enclave
expressway flat floor flr freeway highway hwy industrial_estate industrial_park lane layout mandal
marg nagar near office_park opp opposite parkway pkwy plot pobox rd residency road sadan
science_park shopping_center shopping_centre street suite taluk technology_park towers trade_center
trade_centre vihar`;

/** Words that mark an address beside a number or a comma. */
export const LANDMARKS = `
al arcade area av block box building camino campus center centre chambers circle city close corner
court crescent cross ct dr drive estate fl garden gardens gate ground hall heights hill hills house
junction km level ln lok main mall mansion market no office os park phase pin pl place plaza po
post quay ring rm room route sec sector shop sq square st stage station ste terrace tower trail
unit via village walk way weg wharf zone`;

/** Countries, regions and large cities. */
export const PLACES = `
abu_dhabi africa agra ahmedabad alabama alaska alberta america amritsar amsterdam andhra angeles
ankara antwerpen argentina arizona arkansas assam atlanta auckland aurangabad australia austria
baltimore bangalore bangkok bangladesh barcelona basel beijing belgium bengal bengaluru berkeley
berlin bern bhopal bhubaneswar bihar birmingham bombay boston brazil bremen brisbane bristol
britain brooklyn brussels budapest bursa cairo calcutta calgary california cambridge canada
cape_town carolina chandigarh chennai chicago chile china cincinnati cleveland cochin coimbatore
cologne colombia colombo colorado connecticut copenhagen cupertino czech danmark dehradun delaware
delhi denmark denver detroit deutschland dhaka dortmund dresden dubai dublin edinburgh edmonton
egypt emirates england essen faridabad finland florida fort_worth france frankfurt geneva germany
ghaziabad glasgow goa greece gujarat guntur gurgaon gurugram guwahati hamburg hannover hanoi
haryana hawaii helsinki holland hong_kong houston hungary hyd hyderabad idaho illinois india
indiana indianapolis indonesia indore iowa iran ireland israel istanbul italia italy izmir jaipur
jakarta jalandhar japan jersey johannesburg kakinada kanpur kansas karachi karimnagar karnataka
kentucky kenya kerala kingdom kochi kolhapur kolkata korea kuala_lumpur lagos lahore lanka
las_vegas leeds leipzig liverpool london los_altos los_angeles louisiana lucknow ludhiana madras
madrid madurai maharashtra maine malaysia manchester mangalore marseille maryland massachusetts
melbourne menlo_park miami michigan milano milwaukee minneapolis minnesota mississauga mississippi
missouri montana montreal moscow mountain_view mumbai munich mysore mysuru nadu nagpur nairobi
nashik nashville navi_mumbai nebraska nederland nellore nepal netherlands nevada new_delhi
new_jersey new_york nigeria noida norge norway oakland odisha ohio oklahoma ontario oregon osaka
oslo ottawa oxford pakistan palo_alto paris patna pennsylvania perth philadelphia philippines
pittsburgh poland polska portland pradesh prague praha pune punjab qatar quebec raipur rajahmundry
rajasthan rajkot ranchi redwood_city roma romania rotterdam russia sacramento salt_lake san_antonio
san_diego san_francisco san_jose san_mateo santa_barbara santa_clara santa_cruz santa_monica
saudi_arabia schweiz scotland seattle secunderabad seoul shanghai shenzhen singapore slovakia spain
sri_lanka st_louis states stockholm stuttgart suisse sunnyvale surat sverige sweden switzerland
taipei taiwan tamil tamilnadu tampa tel_aviv telangana tennessee texas thailand thane tirupati
tokyo torino toronto trichy trivandrum tucson turkey uae uk ukraine united_kingdom united_states
usa utah utrecht vadodara vancouver vegas vermont vienna vietnam vijayawada visakhapatnam vizag
wales warangal wien wisconsin wyoming york zealand`;
