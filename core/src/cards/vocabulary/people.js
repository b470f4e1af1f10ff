export const GIVEN_NAMES = `
aaron abigail adam adrian alan albert alex alexander alexandra alfred alice alicia alison allan
allen allison amanda amber amy andrea andrew andy angela anita ann anna anne annie anthony april
arthur ashley audrey austin barbara barry becky ben benjamin bernard beth betty beverly bill billy
bob bobby bonnie brad bradley brandon brenda brendan brent brett brian brittany bruce bryan caitlin
cameron carl carla carol caroline carolyn carrie casey catherine cathy chad charles charlie
charlotte cheryl chloe chris christian christina christine christopher chuck cindy claire clara
cody colin colleen connie connor corey courtney craig curtis cynthia dale dan dana daniel danielle
danny darren dave david dawn debbie deborah debra denise dennis derek diana diane dominic don
donald donna doris dorothy doug douglas duncan dustin dylan earl ed eddie edward eileen elaine
eleanor elizabeth ellen emily emma eric erica erik erin ethan eugene eva evan evelyn fiona frances
francis frank fred frederick gabriel gail gareth gary gavin gene geoff geoffrey george gerald gina
glen glenn gloria gordon grace graham grant greg gregory guy hannah harold harry heather heidi
helen henry holly howard hugh ian irene isaac isabel jack jackie jacob jacqueline jake james jamie
jan jane janet janice jared jason jay jean jeff jeffrey jen jenna jennifer jenny jeremy jerome
jerry jesse jessica jill jim jimmy joan joanna joanne joe joel john johnny jon jonathan jordan
joseph josh joshua joy joyce judith judy julia julian julie justin karen kate katherine kathleen
kathryn kathy katie keith kelly ken kenneth kent kerry kevin kim kimberly kirk kristen kristin kurt
kyle lance larry laura lauren lawrence leah leo leon leonard leslie liam lily linda lindsay lisa
liz lloyd lori louis louise lucas lucy luke lynn malcolm marc marcus margaret maria marie marilyn
mark martha martin marvin mary matt matthew maureen max megan melanie melissa michael michele
michelle mike mitchell molly monica nancy natalie natasha nathan neil nicholas nick nicole nigel
nina noah norman oliver olivia oscar owen pam pamela pat patricia patrick paul paula peggy pete
peter phil philip phillip rachel ralph randall randy ray raymond rebecca renee richard rick rita
rob robert robin rodney roger ron ronald rose ross roy russell ruth ryan sally sam samantha samuel
sandra sandy sara sarah scott sean seth shane shannon sharon shawn sheila shirley simon sophia
sophie stacy stan stanley stephanie stephen steve steven stuart sue susan suzanne sylvia tammy tara
ted teresa terry theresa thomas tiffany tim timothy tina toby todd tom tony tracy travis trevor
troy tyler valerie vanessa veronica victor victoria vincent walter warren wayne wendy will william
zachary zoe achim andreas anja axel bernd bernhard birgit bjorn carsten christoph claudia detlef
dieter dirk elke fabian felix florian franz friedrich georg gerd gerhard gunter hans harald heike
heiko heinrich heinz helmut herbert hermann holger horst ingo ingrid jens joachim jochen johann
johannes jonas jorg josef jurgen kai karin karl karsten katja katrin kerstin klaus lena lothar
lukas manfred markus martina matthias monika norbert olaf petra philipp rainer ralf reinhard roland
rolf rudolf sabine sebastian silke stefan stefanie steffen susanne sven thorsten tobias torsten udo
ulrich ursula uwe volker werner wilhelm wolfgang alain amelie andre antoine bruno camille celine
christophe claude didier emilie etienne francois frederic gerard gilles guillaume helene henri
isabelle jacques julien laurent luc marcel mathieu michel nathalie nicolas olivier pascal philippe
pierre rene sandrine serge stephane sylvie thierry xavier yves alberto alejandro alvaro ana antonio
carlos carmen cristina diego eduardo elena enrique felipe fernando francisco gabriela guillermo
gustavo hector hugo ignacio javier joao jorge jose juan julio lucia luis luiz manuel marcelo marcos
mario marta miguel pablo paulo pedro rafael ramon raul ricardo roberto rodrigo rosa ruben sergio
silvia sofia alessandra alessandro angelo carlo chiara claudio davide enrico fabio federico
francesca francesco giorgio giovanni giulia giuseppe lorenzo luca luigi marco massimo matteo
maurizio paola paolo pietro riccardo salvatore simone stefano valentina vincenzo bas bram daan
femke gert hendrik henk jeroen joost kees maarten marieke piet pieter ruud sander sanne thijs
willem wim wouter anders antti astrid bengt bo fredrik goran gunnar gustav hakan henrik jari jesper
johan juha kari knut lars leif magnus mats matti mette mikael mikko morten niels niklas nils ole
pekka per rasmus soren stig timo ulf agata agnieszka aleksander aleksandra alicja andrzej aneta
arkadiusz artur bartlomiej bartosz beata bogdan bozena cezary damian danuta dariusz dawid dominik
dominika dorota edyta elzbieta ewa ewelina filip grazyna grzegorz halina hanna henryk ireneusz
iwona izabela jacek jakub janusz jaroslaw jerzy jolanta jozef justyna kacper kamil kamila karol
karolina katarzyna kazimierz kinga konrad krystyna krzysztof leszek lukasz maciej magdalena
malgorzata marcin marek mariusz marzena mateusz michal miroslaw natalia patrycja patryk paulina
pawel piotr przemyslaw radoslaw rafal renata roman ryszard slawomir stanislaw sylwia szymon tadeusz
tomasz urszula waldemar wieslaw witold wojciech zbigniew zofia alexei andrei boris dmitry igor
irina ivan jana jiri milan miroslav olga oleg pavel petr sergey tatiana tomas vladimir ahmet ayse
burak cem emre huseyin mehmet murat mustafa serkan zeynep abdul abdullah ahmad ahmed aisha ali amir
arif asif faisal farhan fatima hamid hasan hassan hussein ibrahim imran irfan ismail javed khalid
mahmoud md mohamed mohammad mohammed mohd muhammad nadia noor omar rashid reza saeed salim salman
sameer shaik sheikh syed tariq yusuf abhay abhishek aditi aditya ajay ajit akash akhil alok aman
amar amit amol anand anil anjali ankit ankur anu anup anurag aparna aravind archana arjun arun
aruna arvind asha ashish ashok ashwin atul avinash balaji bharat bhaskar chaitanya chandra
chandrasekhar chetan deepa deepak deepika dev dhruv dilip dinesh divya durga ganesh gaurav gautam
geeta girish gopal gopi govind gurpreet hari harish harpreet harsh harsha hemant hitesh jagadish
jagdish jatin jaya jayant jitendra jyoti kalyan kamal kapil karan karthik kavita kavitha ketan
kiran kishore krishna kunal lakshmi lalit laxman lokesh madhav madhu mahendra mahesh manish manisha
manohar manoj mayank meena meera mohan mohit mukesh murali nagaraj nagesh narayan narendra naresh
naveen neeraj neha nikhil nilesh nisha nitin om padma pankaj paresh pavan pawan pooja prabhakar
pradeep prakash pramod pranav prasad prasanna prashant praveen pravin preeti prem priya priyanka
radha raghav raghu rahul raj raja rajan rajat rajeev rajendra rajesh rajiv raju rakesh ram rama
ramakrishna raman ramana ramesh ranjit rashmi ravi ravindra rekha ritesh rohan rohit sachin sagar
sai sandeep sandhya sanjay sanjeev santosh sarita satish satya satyanarayana saurabh seema sekhar
shankar sharad shashi shekhar shilpa shiva shruti shweta shyam siddharth siva smita sneha sonia
sreenivas sridhar srikanth srinivas srinivasa sriram subhash sudhakar sudhir suman sumit sunil
sunita suraj surendra suresh surya sushil swati tarun tushar uday uma umesh usha vaibhav vamsi
varun venkat venkata venkatesh venu vijay vijaya vikas vikram vinay vinod vipin vishal vishnu vivek
yash yogesh akira daisuke hiroshi kenji makoto satoshi takashi taro yoko yuki hao hui jian jin jing
jun lei ling mei min ming wei xiao yan ying yong anh minh thanh tuan chidi emeka kofi abby adrienne
aidan alec alexis alfredo alvin alyssa angie annette armando arnold arturo barb bart belinda benny
bernie bert bethany betsy blake brady brooke bryce byron caleb calvin candace carly carole
cassandra cecilia celeste cesar charlene chase chelsea cheri christie christy clarence clark clay
cliff clifford clint clinton clive cole conrad cory dallas damon daphne darlene darrell darryl
deanna deb denny derrick desiree devin devon dianne dick dolores drew duane dwayne dwight edgar
edith edwin eli elias elise ella elliot elsa emilio erika ernest ernesto ernie esther faith felicia
floyd gabe garrett garry gayle georgia gerry gilbert ginny glenda gretchen gus gwen hal hank
harriet harvey hazel herb hilary hope iris jaime janelle janine jasmine jeanette jeanne jed jeffery
jerald jess jesus jo joann jocelyn jodi jody joey jolene juanita justine kara karla katrina kay
kayla kelsey kendra kenny kirsten krista kristi kristina kristine kristy lana laurie leigh leroy
lester lillian lindsey lois lorena loretta lorraine lou luther lydia lyle lynda lynne mandy marcia
marcy margie marian marina marion marisa marjorie marlene marsha marty maurice maya mel melinda
melody melvin meredith mia mick milton mindy miranda miriam mitch morgan naomi neal ned nikki noel
nora norma otto patti patty paulette penny perry phyllis preston priscilla quentin ramona reggie
regina rex rhonda rich ricky roberta rod ronnie rosemary roxanne rudy russ sabrina sal sammy shari
shaun shelley shelly sheri sherri sherry sidney sonya spencer stacey stella stewart susie tamara
tanya teri terri tess theodore tommy toni tonya tracey trent tricia trish vernon vicki vickie vicky
vince viola virginia vivian wade wanda warner wes wesley whitney willie yolanda yvette yvonne zach
abhijit ajith akbar anwar arshad ashraf aziz babu badri bala balu basha bhanu bhavani bhupendra
chandu damodar devendra dhananjay eswar farooq gangadhar giri gowri hanumantha iqbal jagan
janardhan kailash kalpana kamala kanth kartik kishan koteswara latha madan madhavi madhusudhan
mallikarjuna mani manju mukund nagendra nanda narasimha narayana nirmal niranjan parag phani prabhu
pratap prathap purushotham raghavendra rajkumar ramachandra ramu rani ranga ratna ravinder roopa
sampath sandip sanjiv sarath sateesh sathish seshu shailesh sharath shiv shrikant sita somesh
sreedhar sreekanth srinivasan subba subrahmanyam subramanian sudha sudheer sujata sundar suneel
sunitha swapna syam tejas umar upendra vani vasu veera venkateswara venugopal vidya vijayalakshmi
vineet viswanath duc dung hai hieu hoa hoang hung huong linh long mai nam phuong quang son thu
trang trung viet hideki hiroyuki ichiro kazuo kazuhiro koji masahiro masato naoki shinichi takeshi
tetsuya tomoko toshio yuji yusuke`;

export const SURNAMES = `
adams allen anderson bailey baker barnes bell bennett black brooks brown burns butler campbell
carter chapman clark clarke cohen cole collins cook cooper cox davies davis edwards ellis evans
fisher ford foster fox gibson gray green griffin hall hamilton harris harrison hayes hill holmes
hughes hunt hunter jackson jenkins johnson jones kennedy king knight lane lee levy lewis long
marshall mason miller mills moore morgan morris murphy murray myers nelson palmer park parker perry
phillips porter powell price reed reid reynolds richards roberts robinson rogers sanders shaw smith
stevens stewart stone sullivan taylor thompson turner walker wallace walsh ward watson webb wells
west white williams wilson wood woods wright young bauer becker braun fischer hahn huber kaiser
keller klein koch kramer krause kruger lange maier mayer meier meyer mueller muller richter schafer
schmid schmidt schmitt schmitz schneider schroder schulz schwarz vogel wagner weber weiss wolf
dubois dupont durand lambert laurent lefebvre leroy moreau petit roux alvarez castro costa cruz
diaz fernandez ferreira flores garcia gomez gonzalez hernandez lopez martinez morales moreno
oliveira ortiz pereira perez ramirez reyes rivera rodriguez ruiz sanchez santos silva souza torres
bianchi conti esposito ferrari greco ricci romano rossi russo bakker bos jong smit visser vries
berg holm korhonen lund virtanen kaczmarek kowal krol mazur nowak pawlak sikora wojcik wozniak
zajac novak aydin demir kaya ozturk sahin yildiz yilmaz agarwal aggarwal agrawal ansari arora babu
bajaj banerjee bansal basu bhat bhatia bhatt bose chakraborty chatterjee chaudhary chauhan chopra
choudhary chowdary das desai deshmukh deshpande dubey dutta gandhi garg ghosh goel goud goyal gupta
hegde hussain iyer jadhav jain jha joshi kapoor kaur khan khanna kulkarni kumar kumari malhotra
malik mehta menon mishra mittal mukherjee murthy naidu naik nair pandey patel patil pawar pillai
rahman rao reddy sastry saxena sen sethi shah shaikh sharma shetty shinde shukla siddiqui singh
sinha soni srivastava swamy thakur tiwari trivedi varma verma yadav chan chang chen cheng choi
chung ho huang li lim lin liu ng nguyen pham tan tran wang wong wu xu yang yu zhang zhao zhou ito
kato kobayashi nakamura sato suzuki takahashi tanaka watanabe yamada yamamoto`;

export const SURNAME_SHAPE =
  /^mc[a-z]{3}|[a-z]{3}(sk[iay]|ck[ia]|wicz|czyk|czak|iak|son|sen|mann|berg|stein|qvist|strom|gren|escu|enko|ov|ova|vich?|oglu|poulos|ini|elli|etti|guez|ndez|rjee|swam[iy]|nathan|esh|endra|aiah|ulu|appa|nath|kanth|murthy|raju|rajan|deep|jeet|bhai|lal|rao|reddy|babu|kumar|prasad|krishnan?|uddin|ullah|moto|mura|kawa)$/;

/** Forms of address and academic titles that stand before a name. */
export const HONORIFICS = `
adv arch capt col dame dhr dipl dott dottssa dr dra drs er fr frau hab herr ing inz ir lek mag med
mevr mgr miss mlle mme mr mrs ms nat phil prof rer rev sig sir smt stom univ adw brig cdr dent gen
habil hon jur ldr lt maj oec pol shri sqn techn vet wet wg`;

/** The honorifics that are also printed without a dot. */
export const SPOKEN_HONORIFICS =
  'dr frau hab herr ing inz mgr miss mlle mme mr mrs ms prof sir smt';

/** Degrees and designations that stand after a name, written without their dots. */
export const DEGREES = `
aca acca aia ams ba bams barch bcom bds be beng bhms bpharm bs bsc bsn btech ca ccim ceng cfa cfp
chfc cisa cissp clu cma cpa crs csp dc dch dds dgo dmd dnb do dphil dpm dpt dvm edd esq faia facs
fca fcs frcp frcs gri jd lac lcsw leed llb llm lmft lmt ma mba mbbs mca mch mcom md mds me meng mfa
mft mie mph mphil mrcp mrics ms msc msw mtech od pe peng pgdm pharmd phd pmp psyd pt rd rn rph
aicwa amie asla bba bed bpt cae cic cls cmt cpc cpcu crpc dlo dme dnp dpharm fics fie fiv lutcf
mams med mpharm mpt msn ncarb np pgdca rmt sphr`;

/** Lower-case words that begin a surname. */
export const PARTICLES = `
af al av bin binti da dal das de degli del della den der des di do dos du el la le ten ter van vom von
y zu zur`;
