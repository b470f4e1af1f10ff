/** Words that mark an address even without a number. */
export const STREETS = `
adjacent apartment apartments apt apts ave avenue bazar bazaar behind beside bhavan bldg blvd
boulevard chowk colony complex dist distt enclave expressway flat floor flr freeway highway hwy
lane layout mandal marg nagar near opp opposite parkway pkwy plot pobox rd residency road sadan
street suite taluk towers vihar allee gasse platz postfach str strasse strabe cedex chemin rue
avenida calle carretera paseo rua corso piazza viale laan postbus straat gatan vagen aleja ul ulica
cad caddesi mah sok sokak`;

/** Words that mark an address beside a number or a comma. */
export const LANDMARKS = `
al arcade area av block box building camino campus center centre chambers circle city close corner
court crescent cross ct dr drive estate fl garden gardens gate ground hall heights hill hills house
junction km level ln lok main mall mansion market no office os park phase pin pl place plaza po post
quay ring rm room route sec sector shop sq square st stage station ste terrace tower trail unit via
village walk way weg wharf zone`;

/** Countries, regions and large cities. */
export const PLACES = `
america argentina australia austria bangladesh belgium brasil brazil britain canada chile china
colombia czech danmark denmark deutschland egypt emirates england espana finland france germany
greece holland hungary india indonesia iran ireland israel italia italy japan kenya kingdom korea
lanka malaysia mexico nederland nepal netherlands nigeria norge norway osterreich pakistan
philippines poland polska portugal qatar romania russia schweiz scotland singapore slovakia spain
states suisse sverige sweden switzerland taiwan thailand turkey turkiye uae uk ukraine usa vietnam
wales zealand africa alabama alaska arizona california carolina colorado connecticut florida hawaii
illinois indiana iowa jersey kansas kentucky maryland massachusetts michigan minnesota missouri
nevada ohio oklahoma ontario oregon pennsylvania quebec tennessee texas utah wisconsin york andhra
assam bengal bihar goa gujarat haryana karnataka kerala maharashtra nadu odisha pradesh punjab
rajasthan tamil tamilnadu telangana agra ahmedabad bangalore bengaluru bhopal bhubaneswar bombay
calcutta chandigarh chennai cochin coimbatore delhi faridabad ghaziabad guntur gurgaon gurugram hyd
hyderabad indore jaipur kanpur kochi kolkata lucknow ludhiana madras madurai mumbai mysore nagpur
nashik noida patna pune rajkot secunderabad surat thane tirupati vadodara vijayawada visakhapatnam
vizag warangal angeles atlanta baltimore berkeley boston brooklyn chicago denver detroit houston
miami montreal ottawa philadelphia pittsburgh portland sacramento seattle toronto vancouver vegas
birmingham bristol cambridge dublin edinburgh glasgow leeds liverpool london manchester oxford
amsterdam ankara antwerpen barcelona basel berlin bern bremen brussels budapest bursa cologne
copenhagen dortmund dresden dusseldorf essen frankfurt geneva goteborg hamburg hannover helsinki
istanbul izmir koln leipzig lisboa madrid marseille milano moscow munchen munich nurnberg oslo
paris prague praha roma rotterdam stockholm stuttgart torino utrecht vienna wien zurich bialystok
bydgoszcz gdansk gdynia gliwice katowice krakow lodz lublin olsztyn opole poznan rzeszow szczecin
torun warsaw warszawa wroclaw wroctaw auckland bangkok beijing brisbane cairo colombo dhaka dubai
hanoi jakarta johannesburg karachi lagos lahore melbourne nairobi osaka perth seoul shanghai
shenzhen taipei tokyo`;
