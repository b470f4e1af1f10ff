/** Everyday words that are unlikely in a person's name. */
export const EVERYDAY = `
absolute academic access action active adult advance advanced advantage adventure affordable age
aid alarm alignment alpha alteration american anniversary apex apple aqua arrow art asia asian
asphalt atlantic attic australian baby back bag balance ball balloon band banner banquet basic
basket battery bay beach bean bear bed beer belt bench big bird birthday bite blade blind block
bloom blue board boat bolt bone boot bottle bowl box boy brake bread break breakfast brick bride
bridge bright british broadband brochure brunch brush buffet bulk burger burrito bus buy cake
camera camp canadian candle candy canvas card cart case cash cat ceiling central chain chair change
charge check cheese chicken child children chinese chocolate circle circuit city class classic
clean clear climate clock cloth club clutch coast coat cocktail code coin cold color colour comfort
complete computational concept cookie cool copper copy core corner cost cotton counter county
course cover craft cream crew crown crystal cup curry curtain custom cut cyber cycle daily day
december deck deep delight deluxe desert desk dessert detail diamond diesel diet dinner direct
dish disk dog doll door dragon drain dress drill drink drive drop drug dry duct dynamic eagle ear
earth east eastern easy eat eco economy edge egg element elite emea emergency empire engine english
equal essential europe european evening exam excel exhaust extra face facebook fair fan february
federal feed fence festival fiber fibre field filter fine finish fire first fish fit fix flag flash
fleet flex flight flow fly foam focus foot force forest form forward frame french fresh fri friend
front fruit fuel full fun fusion galaxy game garden gate gear gem genuine german gift girl glow
gold golden good gourmet government govt graduate grain grand grass great green grid grow growth
guard guest guide guitar gutter hand happy harbor harbour hat head heart heat heaven heavy heritage
high hire holiday honey horizon horse hot hour house hub ice idea ideal image impact indian indoor
infinity ink inner innovative insight instagram instant integrated intelligent iron island italian
italiana item jai january japanese jet job juice july junk key kid label ladies lady lake lamp land
laptop large lawn leaf lemon lesson level liberty lift light lime line link linkedin lion liquid
list little live load loan local lock lodge logic logo loop lotus low lucky lunch luxury machine
magic mail main map march mark master match matrix meal meals meat mediterranean mega men menu mesh
method metro mexican mexicana micro milk mind mini mint mirror mix mobile model modern mon money
month monthly moon morning motion mount mountain move movie multi muscle name natural nature net
new next night noodle north northern northwest note nova november nut oak oasis object ocean
october official olive om omega one open optimum orange orbit order oriental original outdoor
outlet pacific pack package pad page pain paint palace palm pan panel paradise part party pasta
path patio pay peace peak pearl pen perfect performance phoenix piano pick picture pie pine pink
pioneer pipe pixel place plan planet plant plate platinum play plus point pool pop port post poster
pot premier premium press prime printer private pro profile pulse pump pure purple quantum quick
quote race rack rain rainbow range rapid rate ready red refill relax rent report residential rest
rice ride ring rise river rock roll roof room root round royal rubber rug run rural safe salad sand
sandwich sat scale screen sea seafood seal search season seat second secure seed select self sense
september set seven shade shape share sheet shell shield shine ship shirt shoe show shower shree
shri side sign signal signature silicon silk silver simple site six size skill skin sky skype sleep
slogan small smart smile smog snack snow soap social sofa soft soil solution soul sound soup source
south southern southwest space spark special speed spice spirit sport spot spring sree sri stage
stamp stand standard star start state station steak steam step stock stop storm story stream strong
studies study style sugar suit summit sun sunrise sunset sunshine super supreme sweet swim switch
synergy table taco tagline take tank tape target task taste teeth tent test text thai theme third
three thu ticket tiger tile time tire tool tooth top total touch tour tower town toy track trail
train tree trend trip truck true tube tue tune turbo twin twitter two type tyre ultra uniform
unique united universal upper urban used valley value valve van vector vegetable vegetarian vehicle
vertex vietnamese view village vintage virtual vital voice wall wash waste watch wave wax wed week
weekend weekly weight west western wheel whole wide wild wind window wire wise woman women word
work world worldwide wrap yard yellow youtube zen zenith zone`;

/** Endings of words in several languages that names seldom have. */
export const EVERYDAY_SHAPE =
  /[a-z]{4}(?:[st]ion|ment|ness|ity|ology|ous|ful|able|ive|ical|ics|ing|ized|ware|tech|soft|tronic|ung|heit|keit|ow[eya]|[cz]n[eya]|[ae]nie|cj[ae]|osci|cao|coes|dade|cion|idad|lari|leri)$/;
