export const GIVEN_NAMES = `
aaron abby abdul abdullah abhay abhijit abhishek abigail adam aditi aditya adrian adrienne ahmad
ahmed aidan aisha ajay ajit ajith akash akbar akhil akira alan albert alec alex alexander alexandra
alexei alexis alfred alfredo ali alice alicia alison allan allen allison alok alvin alyssa aman
amanda amar amber amir amit amol amy anand andrea andrei andrew andy angela angie anh anil anita
anjali ankit ankur ann anna anne annette annie anthony anu anup anurag anwar aparna april aravind
archana arif arjun armando arnold arshad arthur arturo arun aruna arvind asha ashish ashley ashok
ashraf ashwin asif atul audrey austin avinash aziz babu badri bala balaji balu barb barbara barry
bart basha becky belinda ben benjamin benny bernard bernie bert beth bethany betsy betty beverly
bhanu bharat bhaskar bhavani bhupendra bill billy blake bob bobby bonnie boris brad bradley brady
brandon brenda brendan brent brett brian brittany brooke bruce bryan bryce byron caitlin caleb
calvin cameron candace carl carla carly carol carole caroline carolyn carrie casey cassandra
catherine cathy cecilia celeste cesar chad chaitanya chandra chandrasekhar chandu charlene charles
charlie charlotte chase chelsea cheri cheryl chetan chidi chloe chris christian christie christina
christine christopher christy chuck cindy claire clara clarence clark clay cliff clifford clint
clinton clive cody cole colin colleen connie connor conrad corey cory courtney craig curtis cynthia
daisuke dale dallas damodar damon dan dana daniel danielle danny daphne darlene darrell darren
darryl dave david dawn deanna deb debbie deborah debra deepa deepak deepika denise dennis denny
derek derrick desiree dev devendra devin devon dhananjay dhruv diana diane dianne dick dilip dinesh
divya dmitry dolores dominic don donald donna doris dorothy doug douglas drew duane duc duncan dung
durga dustin dwayne dwight dylan earl ed eddie edgar edith edward edwin eileen elaine eleanor eli
elias elise elizabeth ella ellen elliot elsa emeka emilio emily emma eric erica erik erika erin
ernest ernesto ernie esther eswar ethan eugene eva evan evelyn faisal faith farhan farooq fatima
felicia fiona floyd frances francis frank fred frederick gabe gabriel gail ganesh gangadhar gareth
garrett garry gary gaurav gautam gavin gayle geeta gene geoff geoffrey george georgia gerald gerry
gilbert gina ginny giri girish glen glenda glenn gloria gopal gopi gordon govind gowri grace graham
grant greg gregory gretchen gurpreet gus guy gwen hai hal hamid hank hannah hanumantha hao hari
harish harold harpreet harriet harry harsh harsha harvey hasan hassan hazel heather heidi helen
hemant henry herb hideki hieu hilary hiroshi hiroyuki hitesh hoa hoang holly hope howard hugh hui
hung huong hussein ian ibrahim ichiro igor imran iqbal irene irfan irina iris isaac isabel ismail
ivan jack jackie jacob jacqueline jagadish jagan jagdish jaime jake james jamie jan jana janardhan
jane janelle janet janice janine jared jasmine jason jatin javed jay jaya jayant jean jeanette
jeanne jed jeff jeffery jeffrey jen jenna jennifer jenny jerald jeremy jerome jerry jess jesse
jessica jesus jian jill jim jimmy jin jing jiri jitendra jo joan joann joanna joanne jocelyn jodi
jody joe joel joey john johnny jolene jon jonathan jordan joseph josh joshua joy joyce juanita
judith judy julia julian julie jun justin justine jyoti kailash kalpana kalyan kamal kamala kanth
kapil kara karan karen karla karthik kartik kate katherine kathleen kathryn kathy katie katrina
kavita kavitha kay kayla kazuhiro kazuo keith kelly kelsey ken kendra kenji kenneth kenny kent
kerry ketan kevin khalid kim kimberly kiran kirk kirsten kishan kishore kofi koji koteswara krishna
krista kristen kristi kristin kristina kristine kristy kunal kurt kyle lakshmi lalit lana lance
larry latha laura lauren laurie lawrence laxman leah lei leigh leo leon leonard leroy leslie lester
liam lillian lily linda lindsay lindsey ling linh lisa liz lloyd lois lokesh long lorena loretta
lori lorraine lou louis louise lucas lucy luke luther lydia lyle lynda lynn lynne madan madhav
madhavi madhu madhusudhan mahendra mahesh mahmoud mai makoto malcolm mallikarjuna mandy mani manish
manisha manju manohar manoj marc marcia marcus marcy margaret margie maria marian marie marilyn
marina marion marisa marjorie mark marlene marsha martha martin marty marvin mary masahiro masato
matt matthew maureen maurice max maya mayank md meena meera megan mei mel melanie melinda melissa
melody melvin meredith mia michael michele michelle mick mike milan milton min mindy ming minh
miranda miriam miroslav mitch mitchell mohamed mohammad mohammed mohan mohd mohit molly monica
morgan muhammad mukesh mukund murali nadia nagaraj nagendra nagesh nam nancy nanda naoki naomi
narasimha narayan narayana narendra naresh natalie natasha nathan naveen neal ned neeraj neha neil
nicholas nick nicole nigel nikhil nikki nilesh nina niranjan nirmal nisha nitin noah noel noor nora
norma norman oleg olga oliver olivia om omar oscar otto owen padma pam pamela pankaj parag paresh
pat patricia patrick patti patty paul paula paulette pavan pavel pawan peggy penny perry pete peter
petr phani phil philip phillip phuong phyllis pooja prabhakar prabhu pradeep prakash pramod pranav
prasad prasanna prashant pratap prathap praveen pravin preeti prem preston priscilla priya priyanka
purushotham quang quentin rachel radha raghav raghavendra raghu rahul raj raja rajan rajat rajeev
rajendra rajesh rajiv rajkumar raju rakesh ralph ram rama ramachandra ramakrishna raman ramana
ramesh ramona ramu randall randy ranga rani ranjit rashid rashmi ratna ravi ravinder ravindra ray
raymond rebecca reggie regina rekha renee rex reza rhonda rich richard rick ricky rita ritesh rob
robert roberta robin rod rodney roger rohan rohit ron ronald ronnie roopa rose rosemary ross
roxanne roy rudy russ russell ruth ryan sabrina sachin saeed sagar sai sal salim sally salman sam
samantha sameer sammy sampath samuel sandeep sandhya sandip sandra sandy sanjay sanjeev sanjiv
santosh sara sarah sarath sarita sateesh sathish satish satoshi satya satyanarayana saurabh scott
sean seema sekhar sergey seshu seth shaik shailesh shane shankar shannon sharad sharath shari
sharon shashi shaun shawn sheikh sheila shekhar shelley shelly sheri sherri sherry shilpa shinichi
shirley shiv shiva shrikant shruti shweta shyam siddharth sidney simon sita siva smita sneha somesh
son sonia sonya sophia sophie spencer sreedhar sreekanth sreenivas sridhar srikanth srinivas
srinivasa srinivasan sriram stacey stacy stan stanley stella stephanie stephen steve steven stewart
stuart subba subhash subrahmanyam subramanian sudha sudhakar sudheer sudhir sue sujata suman sumit
sundar suneel sunil sunita sunitha suraj surendra suresh surya susan sushil susie suzanne swapna
swati syam syed sylvia takashi takeshi tamara tammy tanya tara tariq taro tarun tatiana ted tejas
teresa teri terri terry tess tetsuya thanh theodore theresa thomas thu tiffany tim timothy tina
toby todd tom tomas tommy tomoko toni tony tonya toshio tracey tracy trang travis trent trevor
tricia trish troy trung tuan tushar tyler uday uma umar umesh upendra usha vaibhav valerie vamsi
vanessa vani varun vasu veera venkat venkata venkatesh venkateswara venu venugopal vernon veronica
vicki vickie vicky victor victoria vidya viet vijay vijaya vijayalakshmi vikas vikram vinay vince
vincent vineet vinod viola vipin virginia vishal vishnu viswanath vivek vivian vladimir wade walter
wanda warner warren wayne wei wendy wes wesley whitney will william willie xiao yan yash ying
yogesh yoko yolanda yong yuji yuki yusuf yusuke yvette yvonne zach zachary zoe`;

export const SURNAMES = `
adams agarwal aggarwal agrawal allen anderson ansari arora babu bailey bajaj baker banerjee bansal
barnes basu bell bennett berg bhat bhatia bhatt black bose brooks brown burns butler campbell
carter chakraborty chan chang chapman chatterjee chaudhary chauhan chen cheng choi chopra choudhary
chowdary chung clark clarke cohen cole collins cook cooper cox das davies davis desai deshmukh
deshpande dubey dutta edwards ellis evans fisher ford foster fox gandhi garg ghosh gibson goel goud
goyal gray green griffin gupta hall hamilton harris harrison hayes hegde hill ho holm holmes huang
hughes hunt hunter hussain ito iyer jackson jadhav jain jenkins jha johnson jones joshi kapoor kato
kaur kennedy khan khanna king knight kobayashi korhonen kulkarni kumar kumari lane lee levy lewis
li lim lin liu long lund malhotra malik marshall mason mehta menon miller mills mishra mittal moore
morgan morris mukherjee murphy murray murthy myers naidu naik nair nakamura nelson ng nguyen novak
palmer pandey park parker patel patil pawar perry pham phillips pillai porter powell price rahman
rao reddy reed reid reynolds richards roberts robinson rogers sanders sastry sato saxena sen sethi
shah shaikh sharma shaw shetty shinde shukla siddiqui singh sinha smith soni srivastava stevens
stewart stone sullivan suzuki swamy takahashi tan tanaka taylor thakur thompson tiwari tran trivedi
turner varma verma virtanen walker wallace walsh wang ward watanabe watson webb wells west white
williams wilson wong wood woods wright wu xu yadav yamada yamamoto yang young yu zhang zhao zhou`;

export const SURNAME_SHAPE =
  /^mc[a-z]{3}|[a-z]{3}(sk[iay]|ck[ia]|wicz|czyk|czak|iak|son|sen|mann|berg|stein|qvist|strom|gren|escu|enko|ov|ova|vich?|oglu|poulos|ini|elli|etti|guez|ndez|rjee|swam[iy]|nathan|esh|endra|aiah|ulu|appa|nath|kanth|murthy|raju|rajan|deep|jeet|bhai|lal|rao|reddy|babu|kumar|prasad|krishnan?|uddin|ullah|moto|mura|kawa)$/;

/** Forms of address and academic titles that stand before a name. */
export const HONORIFICS = `
bc doc judr mudr ogr op pgs phdr rndr ths uzm yrd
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
