export const polish = {
  countries: 'PL',
  transcribes: { ł: 'l' },
  spellings: [
    [/(?<=.[aeioy])n(?=sk[ia]$|czy?a?k$)/, 'ń'],
    [/(?<=.{2})s[lt]aw(?=a?$|sk[ia]$)/, 'sław'],
    [/osci(?=$|ami$|ow)/, 'ości'],
    [/(?<=.{3})osc$/, 'ość'],
  ],
  words: {
    given: `
      agata agnieszka aleksander aleksandra alicja andrzej aneta angelika arkadiusz artur
      bartłomiej bartosz beata błażej bogdan bogumiła bogusław bolesław bożena cezary czesław
      damian danuta daria dariusz dawid dominik dominika dorota edyta elżbieta emilia eugeniusz
      ewa ewelina filip grażyna grzegorz halina hanna henryk irena ireneusz iwona izabela jacek
      jadwiga jakub janusz jarosław jędrzej jerzy jolanta józef justyna kacper kamil kamila karol
      karolina katarzyna kazimierz kinga konrad krystian krystyna krzysztof lech leszek lidia
      łucja lucyna łukasz maciej magdalena małgorzata marcin marek mariola mariusz marzena mateusz
      michał mieczysław mikołaj miłosz mirosław natalia oskar patrycja patryk paulina paweł piotr
      przemysław radosław rafał renata roman ryszard sławomir stanisław sylwia szymon tadeusz
      tomasz urszula wacław waldemar weronika wiesław wiktor wioletta witold władysław włodzimierz
      wojciech żaneta zbigniew zdzisław zenon zofia zygmunt`,
    surname: `
      bąk baran białek błaszczyk chmielewski cieślak dąbrowska dąbrowski duda dudek głowacka
      głowacki gołębiewski góra górecka górecki górska górski jabłońska jabłoński jóźwiak
      kaczmarek kędzierski kołodziej kołodziejczyk kowal kozłowska kozłowski król kwaśniewski
      łuczak małecka małecki marek mazur michałowski mróz nowak pawlak pawłowska pawłowski piątek
      piątkowski sikora śliwa sobczak sokołowska sokołowski stępień świątek wałęsa wilk wiśniewska
      wiśniewski witkowski włodarczyk wójcik wójtowicz woźniak wróbel wróblewska wróblewski zając
      żak ziółkowska ziółkowski żurek`,
    role: `
      adiunkt adwokat agentka analityk aplikant architekt asystent asystentka chirurg członek
      dietetyk doradca dyrektor dyrektorka dziennikarz ekspert elektryk fizjoterapeuta fotograf
      fryzjer geodeta ginekolog grafik handlowiec informatyk inspektor instalator instruktor
      inżynier kardiolog kierowca kierowniczka kierownik konstruktor konsultant konsultantka
      koordynator koordynatorka kosmetolog kosmetyczka księgowa księgowy kupiec lekarz lektor
      logistyk logopeda managerka masażysta mechanik menadżer menager menedżer naczelnik neurolog
      notariusz okulista opiekun optometrysta optyk ortopeda pediatra pełnomocnik pośrednik
      prawnik prezes programista projektant projektantka prokurent przedstawiciel psycholog
      psychoterapeuta radca redaktor referent rehabilitant rzecznik rzeczoznawca specjalista
      specjalistka sprzedawca stomatolog stylistka szef technik technolog tłumacz trener
      weterynarz wiceprezes właściciel właścicielka wspólnik współwłaściciel współzałożyciel
      wykładowca założyciel zarządca zastępca`,
    rank: `
      dyplomowany finansowy generalny główna główny licencjonowany młodsza młodszy operacyjny
      prawny przysięgły regionalny starsza starszy ubezpieczeniowy wykonawczy zarządzający`,
    function: `
      biura działu eksportu handlowego handlowy handlu jakości klienta klientów kluczowych
      logistyki marketingu obsługi oddziału personalny procesów produkcji produktu projektów
      projektu regionu rozwoju rynku serwisu sprzedaży systemów technicznego techniczno techniczny
      wdrożeń zakupów zarządu zarządzania zespołu`,
    unit: 'dział katedra oddział wydział',
    organisation: `
      agencja akademia apteka biuro centrum drukarnia fabryka firma fundacja gabinet grupa hurt
      hurtownia instytut izba kancelaria karczma klinika komis księgarnia lecznica ośrodek
      pensjonat pizzeria politechnika poradnia pracownia pralnia przedsiębiorstwo przychodnia
      restauracja sklep spółdzielnia spółka stowarzyszenie szkoła towarzystwo uniwersytet urząd
      warsztat wydawnictwo wyższa zakład zakłady`,
    trade: `
      adwokacka brokerskie budowlana budowlane budowlany budownictwo cukiernia części doradztwo
      elektryczne finanse fotografia fryzjerski fryzjerskie geodezja geodezyjne handlowe handlowo
      hydraulika instalacje języków kluczy kosmetyczne kosmetyczny kosmetyka kredyty księgowe
      kwiaciarnia lekarska lekarski łożyska masażu materiały meble mebli mechanika medyczne
      motoryzacja narzędzia nieruchomości notarialna obuwia ochrona ogrodnicze ogrodów opon
      optyczny piekarnia podróży pojazdów prawna produkcyjno rachunkowe rachunkowość radcowska
      rehabilitacja reklama reklamy remonty samochodów serwis stolarstwo stomatologia
      stomatologiczny systemy szkolenia szyby tłumaczeń transportowe turystyczne ubezpieczenia
      ubezpieczeniowa ubezpieczeń urody urządzeń usługi usługowe usługowo usługowy weterynaryjna
      weterynaryjny wnętrz wulkanizacja`,
    everyday: `
      dom drzwi kwiaty montaż naprawa nowa nowy ogrody okna polski polskie samochody skup sprzedaż
      wymiana wynajem`,
    street: 'aleja aleje osiedle plac ul ulica',
    place: `
      białystok bielsko_biała bydgoszcz częstochowa gdańsk gdynia gliwice jelenia_góra katowice
      kielce kraków legnica łódź lublin olsztyn opole poznań radom rzeszów śląsk śląska śląski
      sopot sosnowiec szczecin toruń wałbrzych warsaw warszawa wrocław wrocławska wrocławski
      zielona_góra`,
    patter: `
      czynne dla dowóz godziny gratis najlepsze nasz oferujemy otwarcia profesjonalnie rejestracja
      szybko tanio twoj twoja twoje zapraszamy`,
  },
};
