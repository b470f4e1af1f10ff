export const GIVEN_NAMES = `
aaron abby abdel abdul abdullah abdulrahman abhay abhijit abhishek abigail adam adebayo adel aditi
aditya adnan adrian adrienne ahmad ahmed aidan aiko aisha ajay ajit ajith akash akbar akhil akihiro
akiko akira alan alastair albert alec alex alexander alexandra alexei alexis alfred alfredo ali
alice alicia alison alistair allan allen allison alok alvin alyssa aman amanda amar amber amina
amir amira amit amol amy anand anas andrea andrei andrew andy angela angie angus anh anika anil
anita anjali ankit ankur ann anna anne annette annie anthony antonia anu anup anurag anwar aparna
april arash aravind archana aria arif arjun armando arnold arshad arthur arturo arun aruna arvind
asad asha ashish ashley ashok ashraf ashwin asif atsushi atul audrey austin avinash ayesha ayumi
aziz babu badri bala balaji balu barb barbara barry bart basha becky belinda ben benjamin benny
bernard bernie bert beth bethany betsy betty beverly bhanu bharat bhaskar bhavani bhupendra bilal
bill billy blake bob bobby bonnie boris brad bradley brady brandon brenda brendan brent brett brian
brianna bridget brittany brooke bruce bryan bryce byron caitlin caleb callum calvin cameron candace
carl carla carly carol carole caroline carolyn carrie casey cassandra catherine cathy cecilia
cedric celeste cesar chad chaitanya chandra chandrasekhar chandu charlene charles charlie charlotte
chase chelsea cheri cheryl chetan chidi chinedu chloe chris christian christie christina christine
christopher christy chuck ciara cindy claire clara clarence clark clay cliff clifford clint clinton
clive cody cole colin colleen colm connie connor conor conrad corey cory courtney craig curtis
cynthia daiki daisuke dale dallas damian damien damodar damon dan dana daniel danielle danny daphne
darius darlene darrell darren darryl dave david dawn deanna deb debbie deborah debra declan deepa
deepak deepika denise dennis denny derek dermot derrick desiree dev devendra devin devon dhananjay
dhruv diana diane dianne dick dilip dimitri dimitris dinesh divya dmitry dolores dominic don donald
donna doris dorothy doug douglas drew duane duc duncan dung durga dustin dwayne dwight dylan eamon
earl ebony ed eddie edgar edith edward edwin eiji eileen elaine eleanor eleni eli elias elise
elizabeth ella ellen elliot elliott elsa emeka emil emilio emily emma eoin eric erica erik erika
erin ernest ernesto ernie esme esther eswar ethan eugene eva evan evelyn ewan fahad fahim faisal
faith faraz farhan farid farooq fatima felicia fergus fiona floyd frances francis frank fred
frederick freya fumio gabe gabriel gail ganesh gangadhar gareth garrett garry gary gaurav gautam
gavin gayle geeta gemma gene geoff geoffrey george georgia georgios gerald gerry gilbert giles gina
ginny giri girish glen glenda glenn gloria gopal gopi gordon govind gowri grace graeme graham grant
greg gregory gretchen gurpreet gus guy gwen hai hal hamid hamish hamza hana hani hank hannah
hanumantha hao hari haris harish harold harpreet harriet harry harsh harsha haruka haruki harvey
hasan hassan hazel heather heidi helen hemant henry herb hideki hideo hieu hilary hiroaki hiroki
hiromi hiroshi hiroyuki hisashi hitesh hitoshi hoa hoang holly hope hossein howard hugh hui hung
huong hussein iain ian ibrahim ichiro igor imogen imran ioannis iqbal irene irfan irina iris isaac
isabel isla ismail ivan jack jackie jacob jacqueline jagadish jagan jagdish jaime jake jamal james
jamie jan jana janardhan jane janelle janet janice janine jared jasmine jason jatin javed javier
jay jaya jayant jean jeanette jeanne jed jeff jeffery jeffrey jen jenna jennifer jenny jerald
jeremy jerome jerry jess jesse jessica jesus jian jill jim jimmy jin jing jiri jitendra jo joan
joann joanna joanne jocelyn jodi jody joe joel joey john johnny jolene jon jonah jonathan jordan
joseph josh joshua joy joyce juanita judith judy julia julian julie jun junichi justin justine
jyoti kailash kalpana kalyan kamal kamala kanth kapil kara karan kareem karen karim karla karthik
kartik kate katherine kathleen kathryn kathy katie katrina kavita kavitha kay kayla kazuhiro kazuki
kazuo kazuya keiko keisuke keith kelly kelsey ken kendra kenichi kenji kenneth kenny kent kenta
kerry ketan kevin khaled khalid kieran kim kimberly kiran kirk kirsten kirsty kishan kishore kofi
koichi koji kostas koteswara krishna krista kristen kristi kristin kristina kristine kristy kunal
kurt kwame kyle lachlan laila lakshmi lalit lana lance larry latha laura lauren laurie lawrence
laxman leah lei leigh leila leo leon leonard leroy lesley leslie lester liam lillian lily linda
lindsay lindsey ling linh lisa liz lloyd lois lokesh long lorena loretta lori lorraine lou louis
louise lucas lucy luke luther lydia lyle lynda lynn lynne madan madhav madhavi madhu madhusudhan
madison mahendra mahesh mahmoud mai majid makoto malcolm mallikarjuna manabu mandy mani manish
manisha manju manohar manoj marc marcia marcus marcy margaret margie maria mariam marian marie
marilyn marina marion marisa marjorie mark marlene marsha martha martin marty marvin mary masahiro
masaki masao masashi masato masayuki matt matthew maureen maurice max maxine maya mayank md meena
meera megan megumi mehdi mei mel melanie melinda melissa melody melvin meredith mia michael michele
michelle mick mike milan milton min mindy ming minh minoru miranda miriam miroslav mitch mitchell
mohamed mohammad mohammed mohan mohd mohit molly monica morgan mostafa muhammad mukesh mukund
murali nabil nadia nagaraj nagendra nagesh nam nancy nanda naoki naoko naomi naoya narasimha
narayan narayana narendra naresh nasser natalie natasha nathan nathaniel naveed naveen neal ned
neeraj neha neil niall niamh nicholas nick nicole nigel nikhil nikki nikolai nikos nilesh nina
niranjan nirmal nisha nitin noah noboru noel noor nora norma norman oleg olga oliver olivia olu om
omar osamu oscar otto owen padma paige pam pamela pankaj parag paresh pat patricia patrick patti
patty paul paula paulette pavan pavel pawan peggy penny perry pete peter petr phani phil philip
phillip phoebe phuong phyllis pooja prabhakar prabhu pradeep prakash pramod pranav prasad prasanna
prashant pratap prathap praveen pravin preeti prem preston priscilla priya priyanka purushotham
quang quentin rachel radha rafiq raghav raghavendra raghu rahul raj raja rajan rajat rajeev
rajendra rajesh rajiv rajkumar raju rakesh ralph ram rama ramachandra ramakrishna raman ramana
ramesh rami ramona ramu randall randy ranga rani ranjit rashid rashmi ratna ravi ravinder ravindra
ray raymond rebecca reggie regina rekha renee rex reza rhonda rhys riaz rich richard rick ricky
rita ritesh rob robert roberta robin rod rodney roger rohan rohit ron ronald ronnie roopa rory rose
rosemary rosie ross roxanne roy rudy rupert russ russell ruth ryan ryo ryota sabrina sachin sadiq
saeed sagar sai sajid sal salim sally salman sam samantha sameer sameh samir sammy sampath samuel
sandeep sandhya sandip sandra sandy sanjay sanjeev sanjiv santosh sara sarah sarath sarita sateesh
sathish satish satoru satoshi satya satyanarayana saurabh scott sean seema sekhar sergey seshu seth
shahid shaik shailesh shane shankar shannon sharad sharath shari sharon shashi shaun shawn sheikh
sheila shekhar shelley shelly sheri sherri sherry shigeru shilpa shinichi shinji shirley shiv shiva
shota shrikant shruti shun shweta shyam siddharth sidney simon sinead siobhan sita siva smita sneha
somesh son sonia sonya sophia sophie spencer sreedhar sreekanth sreenivas sridhar srikanth srinivas
srinivasa srinivasan sriram stacey stacy stan stanley stella stephanie stephen steve steven stewart
stuart subba subhash subrahmanyam subramanian sudha sudhakar sudheer sudhir sue sujata suman sumit
sundar suneel sunil sunita sunitha suraj surendra suresh surya susan sushil susie susumu suzanne
swapna swati syam sydney syed sylvia tadashi taisuke takahiro takao takashi takayuki takeshi takumi
takuya tamara tammy tanya tara tarek tariq taro tarun tatiana tatsuya ted tejas teresa teri terri
terry tess tessa tetsuo tetsuya thanh theodore theresa thomas thu tiffany tim timothy tina toby
todd tom tomas tommy tomohiro tomoko toni tony tonya toru toshio toshiyuki tracey tracy trang
travis trent trevor tricia trish troy trung tuan tushar tyler uday uma umar umesh upendra usha
usman vaibhav valerie vamsi vanessa vani varun vasu veera venkat venkata venkatesh venkateswara
venu venugopal vernon veronica vicki vickie vicky victor victoria vidya viet vijay vijaya
vijayalakshmi vikas vikram vinay vince vincent vineet vinod viola vipin virginia vishal vishnu
viswanath vivek vivian vladimir wade waleed walter wanda warner warren waseem wataru wayne wei
wendy wes wesley whitney will william willie xiao xin yan yash yasser yasuhiro yasuo ying yogesh
yoko yolanda yong yoshihiro yoshio youssef yuichi yuji yuka yuki yuko yumi yusuf yusuke yuta yutaka
yvette yvonne zach zachary zaid zainab zara zoe`;

export const SURNAMES = `
abe adams agarwal aggarwal agrawal ahn allen anderson ansari aoki arora babu bae baek bailey bajaj
baker banerjee bansal barnes basu bell bennett berg bhat bhatia bhatt black bose brooks brown burns
butler cai campbell cao carter chakraborty chan chang chapman chatterjee chaudhary chauhan chen
cheng chiang chiu cho choi chopra chou choudhary chow chowdary chu chung clark clarke cohen cole
collins cook cooper cox das davies davis deng desai deshmukh deshpande dubey dutta edwards ellis
endo evans feng fisher ford foster fox fujii fujita fukuda gandhi gao garg ghosh gibson goel goto
goud goyal gray green griffin guo gupta hall hamilton han harris harrison hasegawa hayashi hayes
hegde hill ho holm holmes hsieh hsu hu huang hughes hunt hunter hussain hwang ikeda inoue ishii
ishikawa ito iyer jackson jadhav jain jang jenkins jeong jha jiang johnson jones joshi jung kang
kapoor kato kaur kennedy khan khanna kimura king knight kobayashi kondo korhonen kulkarni kumar
kumari kwok kwon lai lam lane lau lee leung levy lewis li liang liao lim lin liu long lu lund luo
maeda malhotra malik marshall mason mehta menon miller mills mishra mittal moore morgan mori morris
mukherjee murakami murphy murray murthy myers naidu naik nair nakamura nelson ng nguyen novak ogawa
okada ong palmer pandey park parker patel patil pawar peng perry pham phillips pillai porter powell
price qiu rahman rao reddy reed reid reynolds richards roberts robinson rogers saito sanders sasaki
sastry sato saxena sen seo sethi shah shaikh sharma shaw shen shetty shimizu shin shinde shukla
siddiqui singh sinha smith soni srivastava stevens stewart stone sullivan suzuki swamy takahashi
tan tanaka tang taylor teo thakur thompson tiwari tran trivedi tsai tseng turner varma verma
virtanen walker wallace walsh wang ward watanabe watson webb wells west white williams wilson wong
wood woods wright wu xie xu yadav yamada yamaguchi yamamoto yamazaki yang yao yeung yoon yoshida
young yu yuan zeng zhang zhao zheng zhou zhu`;

export const SURNAME_SHAPE =
  /^mc[a-z]{3}|[a-z]{3}(sk[iay]|ck[ia]|wicz|czyk|czak|iak|son|sen|mann|berg|stein|qvist|strom|gren|escu|enko|ov|ova|vich?|oglu|poulos|ini|elli|etti|guez|ndez|rjee|swam[iy]|nathan|esh|endra|aiah|ulu|appa|nath|kanth|murthy|raju|rajan|deep|jeet|bhai|lal|rao|reddy|babu|kumar|prasad|krishnan?|uddin|ullah|moto|mura|kawa)$/;

/** Forms of address and academic titles that stand before a name. */
export const HONORIFICS = `
ars bc cllr cpl det doc dt ecz enf gor judr mudr ogr op pgs phdr profa psik rndr sgt ths uzm yrd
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
mams med mpharm mpt msn ncarb np pgdca rmt sphr acma fcca fcim fcips frics mcim mciob mcipd mcips
miet mimeche`;

/** Lower-case words that begin a surname. */
export const PARTICLES = `
af al av bin binti da dal das de degli del della den der des di do dos du el la le ten ter van vom von
y zu zur`;
