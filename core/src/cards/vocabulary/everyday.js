/** Everyday words that are unlikely in a person's name. */
export const EVERYDAY = `
academic action active advanced alpha american apex asia asian atlantic australian bay big blue
british canadian central chinese city classic coast complete computational county custom cyber
direct dynamic earth east eastern easy eco elite emea empire english europe european excel federal
fine first focus french fresh front german golden good government govt grand high ideal image
indian infinity innovative integrated intelligent island italian japanese land liberty light line
link local logic luxury main metro mexican micro mobile modern mountain natural nature net new next
north northern northwest nova ocean official one pacific perfect performance pioneer platinum plus
point premier premium prime private pro pure residential river royal rural silicon silver sky smart
social solution source south southern southwest special spring standard star state studies style
summit sun super supreme thai time top total true two unique united universal urban valley value
view virtual west western world worldwide zone facebook instagram linkedin skype twitter youtube
logo name slogan tagline text absolute access adult advance advantage adventure affordable age aid
alarm alignment alteration anniversary apple aqua arrow art asphalt attic baby back bag balance
ball balloon band banner banquet basic basket battery beach bean bear bed beer belt bench bird
birthday bite blade blind block bloom board boat bolt bone boot bottle bowl box boy brake bread
break breakfast brick bride bridge bright broadband brochure brunch brush buffet bulk burger
burrito bus buy cake camera camp candle candy canvas card cart case cash cat ceiling chain chair
change charge check cheese chicken child children chocolate circle circuit class clean clear
climate clock cloth club clutch coat cocktail code coin cold color colour comfort concept cookie
cool copper copy core corner cost cotton counter course cover craft cream crew crown crystal cup
curry curtain cut cycle daily day deck deep delight deluxe desert desk dessert detail diamond
diesel diet dinner dish disk dog doll door dragon drain dress drill drink drive drop drug dry duct
eagle ear eat economy edge egg element emergency engine equal essential evening exam exhaust extra
face fair fan feed fence festival fiber fibre field filter finish fire fish fit fix flag flash
fleet flex flight flow fly foam foot force forest form forward frame friend fruit fuel full fun
fusion galaxy game garden gate gear gem genuine gift girl glow gold gourmet graduate grain grass
great green grid grow growth guard guest guide guitar gutter hand happy harbor harbour hat head
heart heat heaven heavy heritage hire holiday honey horizon horse hot hour house hub ice idea
impact indoor ink inner insight instant iron item jet job juice junk key kid label lady ladies lake
lamp laptop large lawn leaf lemon lesson level lift lime lion liquid list little live load loan
lock lodge loop lotus low lucky lunch machine magic mail map mark master match matrix meal meat
mega men menu mesh method milk mind mini mint mirror mix model money month monthly moon morning
motion mount move movie multi muscle night noodle note nut oak oasis object olive omega open
optimum orange orbit order oriental original outdoor outlet pack package pad page pain paint palace
palm pan panel paradise part party pasta path patio pay peace peak pearl pen phoenix piano pick
picture pie pine pink pipe pixel place plan planet plant plate play pool pop port post poster pot
press printer profile pulse pump purple quantum quick quote race rack rain rainbow range rapid rate
ready red refill relax rent report rest rice ride ring rise rock roll roof room root round rubber
rug run safe salad sand sandwich scale screen sea seafood seal search season seat second secure
seed select self sense set seven shade shape share sheet shell shield shine ship shirt shoe show
shower side sign signal signature silk simple site six size skill skin sleep small smile smog snack
snow soap sofa soft soil soul sound soup space spark speed spice spirit sport spot stage stamp
stand start station steak steam step stock stop storm story stream strong study sugar suit sunrise
sunset sunshine sweet swim switch synergy table taco take tank tape target task taste teeth tent
test theme third three ticket tiger tile tire tool tooth touch tour tower town toy track trail
train tree trend trip truck tube tune turbo twin type tyre ultra uniform upper used valve van
vector vegetable vegetarian vehicle vertex village vintage vital voice wall wash waste watch wave
wax week weekend weekly weight wheel whole wide wild wind window wire wise woman women word work
wrap yard yellow zen zenith sri shree shri sree om jai mon tue wed thu fri sat january february
march july september october november december italiana mediterranean mexicana vietnamese
naprawa wymiana montaz sprzedaz skup wynajem dom
nowy nowa polski polskie samochody okna drzwi kwiaty ogrody`;

/** Endings of English, German and Polish words that names seldom have. */
export const EVERYDAY_SHAPE =
  /[a-z]{4}(?:[st]ion|ment|ness|ity|ology|ous|ful|able|ive|ical|ics|ing|ized|ware|tech|soft|tronic|ung|heit|keit|ow[eya]|[cz]n[eya]|[ae]nie|cja|osci)$/;
