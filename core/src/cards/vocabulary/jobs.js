// All vocabulary is written in lower case, without accents.

/** Words that make a line a job title. */
export const ROLES = `
accountant actor actress actuary adjuster administrator adviser advisor advocate aesthetician agent
agronomist ambassador analyst anchor anesthesiologist animator apprentice appraiser arbitrator
architect archivist artist assessor assistant associate asst astrologer attache attorney auctioneer
audiologist auditor author banker barista barrister bartender beautician biologist blogger
bookkeeper broker buyer candidate captain cardiologist cashier chair chairman chairperson
chairwoman chancellor chaplain chef chemist chief chiropractor choreographer cinematographer clerk
clinician coach cofounder collector colorist columnist commander commissioner composer comptroller
concierge conductor constable consul consultant controller convener convenor coordinator copywriter
correspondent cosmetologist councillor councilman councilmember counsel counsellor counselor
creator curator dean delegate dentist dermatologist designer detective developer diabetologist
dietician dietitian director dispatcher doctor draftsman draughtsman economist editor educator
electrician endodontist engineer engr entrepreneur esthetician estimator evangelist examiner exec
executive expert facilitator fellow filmmaker foreman founder freelancer generalist geologist
governor guru gynaecologist gynecologist hairdresser hairstylist head headmaster headmistress
historian hod hygienist illustrator incharge inspector installer instructor intern interpreter
inventor investigator investor journalist judge lawyer lead leader lecturer liaison librarian
lieutenant machinist maker manager marketer mayor mechanic mediator member mentor merchandiser mgr
midwife minister musician naturopath negotiator nephrologist neurologist neurosurgeon notary nurse
nutritionist obstetrician officer oncologist operator ophthalmologist optician optometrist
organiser organizer originator orthodontist osteopath owner paediatrician paralegal partner pastor
pathologist pediatrician periodontist pharmacist photographer physician physicist physiotherapist
pilot planner podiatrist postdoc practitioner president principal producer professor programmer
promoter prop proprietor proprietress propriter provost psychiatrist psychologist psychotherapist
publicist publisher purchaser rabbi radiologist realtor receptionist recruiter rector registrar rep
reporter representative researcher responsible salesman salesperson scholar scientist secretary
senator sergeant sheriff solicitor sommelier speaker specialist statistician strategist student
stylist superintendent supervisor surgeon surveyor teacher technician technologist teller tester
therapist trader trainee trainer translator treasurer trustee tutor underwriter urologist valuer
veterinarian videographer volunteer webmaster worker writer ceo cfo coo cto cio cmo cco cdo cpo cro
cso ciso chro vp svp evp avp gm agm dgm cmd bdm kam anwalt apotheker architekt architektin arzt
arztin assistent assistentin berater beraterin betriebswirt bevollmachtigter direktor direktorin
doktorand dozent einkaufer entwickler facharzt facharztin fachanwalt fachwirt fotograf
geschaftsfuhrer geschaftsfuhrerin geschaftsfuehrer geschaftsfuhrung geschaftsleitung gesellschafter
grunder grunderin gutachter heilpraktiker inh inhaber inhaberin ingenieur ingenieurin kauffrau
kaufmann konstrukteur koordinator leiter leiterin leitung makler meister mitarbeiter mitarbeiterin
notar prasident prokurist prokuristin rechtsanwalt rechtsanwaltin redakteur referent referentin
sachbearbeiter sachbearbeiterin sachverstandiger spezialist techniker verkaufer vertreter
vorsitzender vorstand wirtschaftsprufer zahnarzt acheteur architecte assistante associe attachee
avocat avocate charge chargee chercheur conseiller conseillere consultante developpeur directeur
directrice fondateur fondatrice gerant gerante gestionnaire medecin notaire pdg presidente
professeur responsable secretaire technicien abogada abogado administrador advogado analista
arquitecto arquiteto asesor asesora asistente assistente comprador consultor consultora contador
coordenador coordinador directora diretor diretora ejecutiva ejecutivo encargado engenheiro
especialista fundador fundadora gerente gestor ingeniera ingeniero jefa jefe profesor propietario
representante socia socio tecnico vendedor addetto agente amministratore architetto avvocato
commercialista consulente direttore direttrice fondatore geometra ingegnere progettista
responsabile titolare adviseur advocaat bedrijfsleider beheerder eigenaar hoofd inkoper leider
makelaar medewerker ontwikkelaar oprichter verkoper vertegenwoordiger voorzitter adiunkt adwokat
analityk asystent asystentka czlonek dietetyk doradca dyrektor dziennikarz ekspert fizjoterapeuta
geodeta grafik handlowiec informatyk inspektor instruktor inzynier kierownik konstruktor konsultant
konsultantka kosmetolog ksiegowa ksiegowy kupiec lekarz lektor logistyk menadzer menedzer naczelnik
notariusz opiekun optometrysta pelnomocnik posrednik prawnik prezes programista projektant
prokurent przedstawiciel psycholog radca redaktor rzecznik rzeczoznawca specjalista specjalistka
sprzedawca stomatolog szef technik technolog tlumacz trener wiceprezes wlasciciel wlascicielka
wspolwlasciciel wtasciciel zarzadca zastepca advokat ansvarig ansvarlig asiantuntija grundare
ingenjor ingenior johtaja konsulent konsult ledare leder paallikko radgivare radgiver saljare
selger sjef vd baskan baskani direktoru koordinatoru mudur muduru muhendis muhendisi sefi sorumlusu
temsilcisi uzman uzmani yonetici yoneticisi jednatel manazer reditel vedouci acupuncturist
bookseller cameraman caretaker cosmetician decorator dermatolog doula ginekolog handyman
headteacher herbalist host hypnotherapist kardiolog logopeda masazysta masseur masseuse neurolog
okulista optyk ortopeda pediatra psychoterapeuta chirurg weterynarz rehabilitant kosmetyczka
stylistka fryzjer mechanik elektryk instalator menager managerka koordynatorka kierowca aplikant
plumber proprietrix propreitor proprieter strateg vorsitzende sekretarin ombudsman steward
geschaftsfuhrende presidenta vicepresident vicepresidente managerin`;

/** Words that qualify a role. */
export const RANKS = `
acting additional addl adjunct area assoc authorised authorized branch certified chartered clinical
co consulting country deputy district divisional doctoral dy emeritus field founding freelance
general gen global graduate group hon honorary independent inside interim international joint jr jt
junior key licensed managing master national personal postdoctoral professional regional registered
resident retd senior sole sr staff team territory vice visiting zonal adjoint adjunto delegato
dyplomowany geschaftsfuhrender glowny kaufmannischer leitender mlodszy regionalny starszy stellv
stellvertretender technischer wissenschaftlicher`;

/** Functions within a firm. A line of these next to the name can stand for the title. */
export const FUNCTIONS = `
account accounts acquisition admin administration affairs analytics application applications
assurance brand business care channel claims client commercial commodity communication
communications community compliance content contracts control corporate creative customer data
delivery design development engineering experience export facilities facility finance financial hr
human import information innovation it legal logistics maintenance management manufacturing
marketing materials mktg network office operation operations outreach partnerships people planning
plant policy pr process procurement product production program programme project projects public
purchase purchasing quality recruitment relations relationship research resources retail risk
safety sale sales service sourcing strategic strategy success supplier supply support talent tech
technical technology test training ui ux aussendienst beratung betreuung buchhaltung einkauf
entwicklung fertigung forschung innendienst konstruktion kundendienst logistik produktion qualitat
qualitatssicherung verkauf vertrieb achats commerciale compras comercial vendas vendite ventas
vente ventes inkoop verkoop handlowy handlu jakosci klienta klientow marketingu obslugi produkcji
projektu rozwoju sprzedazy techniczny zakupow zarzadu forsaljning myynti salg kalite pazarlama
satis uretim`;

/** Words that make a line a part of an organisation, which is neither title nor company. */
export const UNITS = `
branch bureau cell chapter department dept directorate div division faculty headquarters region
section sector unit wing abteilung bereich fachbereich fakultat geschaftsbereich lehrstuhl
niederlassung departement departamento dipartimento divisione afdeling avdelning dzial katedra
oddzial wydzial`;
