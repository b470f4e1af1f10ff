import { setOf } from '../text.js';

export const GENERIC_ENDINGS = setOf(`
com org net edu gov biz info mil int aero asia coop mobi name pro travel app dev tech online site store
shop studio law legal design media photo photography consulting solutions services energy health life live club
art eco one world network systems email space link agency digital cloud group global xyz example
works bio coffee farm company expert engineering finance capital partners ventures events berlin paris london`);

export const COUNTRY_ENDINGS = setOf(`
ae ai ar at au bd be bg br by ca cc ch cl cn co cy cz de dk ee eg es eu fi fm fr gr hk hr hu id ie il in
io ir is it jp ke kr kw lk lt lu lv ly ma me mx my ng nl no np nz om pe ph pk pl pt qa ro rs ru sa se
sg si sk th tr tv tw ua uk us vn ws za ao ba bh bo cr cv dz ec ge gh gt jo kh kz lb md mk mm mt mu mz pa py tn tz ug uy uz ve zw
al am az bn bw ci cm cu do et fj hn iq jm la mn mo mv na ni pg pr ps rw sn sv tt zm`);

/** Mail hosts, whose domains say nothing about the company. */
export const MAIL_HOSTS = setOf(`
gmail googlemail yahoo ymail hotmail outlook live msn aol icloud me mac mail email rediffmail rediff
sify vsnl bsnl eth indiatimes dataone comcast sbcglobal att verizon earthlink cox bellsouth pacbell
btinternet btconnect gmx web t-online freenet arcor orange wanadoo free libero wp onet o2 op interia
poczta tlen gazeta neostrada vp yandex qq 163 126 naver protonmail proton zoho bigpond sapo uol bol terra ig globo netcabo
mynet superonline seznam centrum rocketmail optonline frontier charter shaw rogers sympatico telus gmx vnn`);

export const SOCIAL_SITES = setOf(`
facebook fb twitter x linkedin instagram youtube pinterest xing github behance yelp tiktok wa t`);

/** Mailboxes that belong to nobody in particular. */
export const SHARED_MAILBOXES = setOf(`
info contact office mail email sales admin hello support service enquiry enquiries inquiry marketing
team help booking reception biuro kontakt sekretariat geral contato contacto comercial vendas bilgi satis lienhe post vertrieb ventas`);
