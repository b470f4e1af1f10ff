// Vocabulary is in lower case. Words of other languages than English are in ./languages.
import { setOf } from '../text.js';

/** Words that make a line a job title. */
export const ROLES = `
accountant actor actress actuary acupuncturist adjuster administrator adviser advisor advocate
aesthetician agent agm agronomist ambassador analyst anchor anesthesiologist animator appraiser
apprentice arbitrator arborist architect archivist artist assistant associate asst astrologer
attache attorney auctioneer audiologist auditor author avp banker barista barrister bartender bdm
beautician biologist blogger bookkeeper bookseller broker buyer cameraman candidate captain
cardiologist caretaker carpenter cashier cco cdo ceo cfo chair chairman chairperson chairwoman
chancellor chaplain chef chemist chief chiropractor choreographer chro cinematographer cio ciso
clerk clinician cmd cmo coach cofounder collector colorist columnist commander commissioner
composer comptroller concierge conductor constable consul consultant controller convener convenor
coo coordinator copywriter correspondent cosmetician cosmetologist councillor councilman
councilmember counsel counsellor counselor cpo creator cro cso cto curator cxo dean decorator
delegate dentist dermatolog dermatologist designer detective developer dgm diabetologist dietician
dietitian director dispatcher doctor doula draftsman draughtsman draughtsperson economist editor
educator electrician endodontist engineer engr entrepreneur esthetician estimator evangelist evp
examiner exec executive expert facilitator fellow filmmaker foreman founder freelancer generalist
geologist gm governor guru gynaecologist gynecologist hairdresser hairstylist handyman head
headmaster headmistress headteacher herbalist historian hod host hygienist hypnotherapist
illustrator incharge inspector installer instructor intern interpreter inventor investigator
investor journalist judge kam lawyer lead leader lecturer liaison librarian lieutenant lobbyist
machinist maker manager marketer masseur masseuse mayor mechanic mediator member mentor
merchandiser mgr midwife minister musician naturopath negotiator nephrologist neurologist
neurosurgeon notary nurse nutritionist obstetrician officer ombudsman oncologist operator
ophthalmologist optician optometrist organiser organizer originator orthodontist osteopath owner
paediatrician panelist paralegal paramedic partner pastor pathologist pediatrician periodontist
pharmacist photographer physician physicist physiotherapist pilot planner plumber podiatrist
postdoc practitioner presidenta principal producer professor programmer promoter prop propreitor
proprieter proprietor proprietory proprietress proprietrix propriter provost psychiatrist
psychologist psychotherapist publicist publisher purchaser rabbi radiologist realtor receptionist
recruiter rector registrar rep reporter representative researcher responsible salesman salesperson
salesrep scholar scientist sde secretary senator sergeant shareholder sheriff solicitor sommelier
speaker specialist statistician steward stockbroker strateg strategist student stylist
superintendent supervisor surgeon surveyor svp teacher technician technologist teller tester
therapist trader trainee trainer translator treasurer trustee tutor underwriter urologist valuer
veterinarian vicepresident vicepresidente videographer volunteer vp webmaster welder worker writer`;

/** Words that qualify a role. */
export const RANKS = `
bachelor diploma
acting additional addl adjunct adjunto area assoc authorised authorized branch certified chartered
clinical co consulting country delegato deputy district divisional doctoral dy emeritus field
founding freelance gen general global graduate group hon honorary independent inside interim
international joint jr jt junior key licensed managing master national personal postdoctoral
professional regional registered resident retd senior sole sr staff team territory vice visiting
zonal`;

/** Functions within a firm. A line of these next to the name can stand for the title. */
export const FUNCTIONS = `
account accounts acquisition admin administration affairs analytics application applications
assurance brand business care channel claims client commercial commodity communication
communications community compliance content contracts control corporate creative customer data
delivery design development engineering experience export facilities facility finance financial
fundraising hr human import information innovation it legal logistics maintenance management
manufacturing marketing materials mktg network office operation operations outreach partnerships
people planning plant policy pr process procurement product production program programme project
projects public purchase purchasing quality recruitment relations relationship research resources
retail risk safety sale sales service sourcing strategic strategy success supplier supply support
sustainability talent tech technical technology test training ui ux`;

/** Words that make a line a part of an organisation, which is neither title nor company. */
export const UNITS = `
branch bureau cell chapter department dept directorate div division faculty headquarters region
section sector unit wing`;

/** Words that a title does not end on, so that it goes on in the next line. */
export const UNFINISHED = setOf(`
business corporate customer dzialu external human information internal key public recursos
ressources strategic supply technical zespolu`);
