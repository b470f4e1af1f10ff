export const turkish = {
  countries: 'TR',
  hasDottedI: true,
  spellings: [
    [/(?<=.{2})oglu$/, 'oğlu'],
    [/(?<=.{2})tas$/, 'taş'],
    [/^oz(?=.{2})/, 'öz'],
    [/turk$/, 'türk'],
    [/^gok(?=.{2})/, 'gök'],
  ],
  words: {
    given: `
      ahmet alper arda aslı ayhan aylin ayşe ayşegül aysel bahadır banu barış başak berk berna
      betül buğra bülent burak burcu büşra çağdaş çağlar çağrı canan caner cem cemal cengiz ceren
      çiğdem cihan coşkun cüneyt deniz derya didem dilek doğan duygu ebru ece elif emine emrah
      emre ender engin ercan erdal erdem erdoğan eren erhan erkan erol ersin ertan ertuğrul esra
      fatih fatma ferhat fikret furkan gamze gizem gökçe gökhan göksel görkem gül gülay gülşen
      gürkan güven hakan halil haluk hande harun hatice hülya hüseyin ilhan ilker irem kaan kadir
      kemal kenan kerem koray kübra levent mahmut mehmet melek meltem mert merve mesut metin
      muammer muharrem murat mustafa nazlı necati nihat nilgün nuri oğuz oğuzhan okan oktay ömer
      önder onur orhan osman ozan özcan özge özgür özlem pelin pınar ramazan recep rıza şaban
      şebnem seda sedat selçuk selim selin semih şenol sercan serdar serhat şerif serkan sevgi
      sibel sinan soner şükrü süleyman tamer taner tarık tayfun tolga tuğba tuğçe tülay tuncay
      turgay ufuk uğur ümit umut ünal veli volkan yaşar yasemin yasin yavuz yiğit yüksel yunus
      zafer zeynep`,
    surname: `
      acar akgün akın aksoy aktaş akyüz altın arslan aslan ateş avcı aydın aydoğan bayram bozkurt
      bulut çakır çakmak çalışkan çelik çetin çiçek çınar demir demirci dinç duman durmuş ergün
      güler gümüş gündüz güneş güngör güzel ışık kahraman kaplan kara karaca karakaş kartal kaya
      keskin kılıç koç koçak korkmaz köse küçük kurt özdemir özer özkan öztürk polat sağlam şahin
      sarı şen şener şimşek sönmez taş tekin toprak tunç turan türk uçar ünlü uysal uzun yalçın
      yaman yazıcı yıldırım yıldız yılmaz yücel`,
    role: `
      amir amiri analisti asistanı avukat başkan başkanı danışman danışmanı denetçi direktör
      direktörü diş_hekimi diyetisyen doktoru eczacı eğitmen geliştirici görevlisi hekimi
      koordinatör koordinatörü kurucu lideri mimar mimarı müdür müdürü müh mühendis mühendisi
      müşavir öğretim_üyesi öğretmeni operatörü ortağı ortak psikolog sahibi şef şefi sekreteri
      sorumlusu tasarımcı teknikeri teknisyeni temsilcisi usta üyesi uzman uzmanı veteriner
      yardımcısı yetkilisi yönetici yöneticisi yönetmeni`,
    rank: 'bölge genel kıdemli mali teknik ülke yük yüksek',
    function: `
      bakım dış fabrika finans geliştirme güvence hizmetleri ihracat ilişkileri insan iş işletme
      ithalat kalite kaynakları kurulu kurumsal lojistik muhasebe mühendislik müşteri operasyon
      pazarlama planlama proje satın_alma satınalma satış tasarım üretim ürün yönetim yurtdışı
      yurtiçi`,
    unit: 'bölümü fakültesi müdürlüğü şubesi',
    organisation: `
      atölyesi bakanlığı bankası başkanlığı belediyesi birliği bürosu derneği eczanesi enstitüsü
      grubu hastanesi kliniği koleji kuaför kurumu lokantası mağazası merkezi odası okulu oteli
      pastanesi restoran salonu şirketi üniversitesi vakfı`,
    trade: `
      aksesuar ambalaj bilişim çiçekçilik çözümleri danışmanlık dekorasyon döküm eczanesi elektrik
      elektronik emlak endüstri endüstriyel enerji gayrimenkul gıda giyim güzellik hırdavat hukuk
      inşaat kalıp kauçuk kebap kimya kırtasiye kuyumculuk makina makine matbaa mermer mimarlık
      mobilya nakliyat oto otomotiv parça petrol plastik reklam sağlık sanayi sanayii sigorta
      sistemleri şti tamir tarım teknoloji teknolojileri tekstil temizlik tesisat ticaret turizm
      ürünleri yapı yazılım yedek`,
    street: `
      blv bulvarı cad caddesi cd iş_hanı iş_merkezi mah mahallesi mh organize_sanayi osb sitesi sk
      sok sokağı sokak`,
    landmark: 'blok daire kat yolu',
    place: `
      adana antalya denizli eskişehir gaziantep gebze kadıköy kayseri kocaeli konya manisa mersin
      sakarya şişli türkiye tuzla ümraniye`,
    patter: 'hizmetinizde servisimiz',
  },
};
