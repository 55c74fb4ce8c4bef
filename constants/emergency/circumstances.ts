import type { Sign } from '@/types/emergency';

/** Facts about the patient or the onset that count only in a combination. */
export const CIRCUMSTANCES = {
  acuteOnset: {
    en: [
      '@sudden',
      'right now',
      'hour|hours|minutes ago',
      'woke|awoke .. with',
      '@not stop|slow|settle',
      'just now|started|happened',
      'this morning|evening',
      'last night',
      'tonight',
      '1..12|an|one|two|three|four|five|six|few|several hour|hours',
    ],
    tr: [
      'saattir|dakikadır|şuan|durmuy*',
      'şu an|anda',
      'az|saat|dakika önce',
      'bu sabah|akşam|gece',
      'demin',
    ],
  },
  pregnancy: {
    en: [
      'pregnant|gestation|trimester|postpartum',
      'gave|giving birth',
      'missed|late .. period',
      'period .. late',
      'positive pregnancy',
      '20..42 weeks',
      'after .. delivery|birth|childbirth',
      'pregnancy test .. positive',
      'pregnancy .. 4..42 weeks',
      '4..42 weeks .. pregnancy|gone|along',
      'expecting',
    ],
    tr: [
      'hamile*|gebe|gebeyim|gebeliğ*|lohusa*',
      'doğum yaptı*',
      'adet* .. gecik*',
      '20..42 haftalık*',
    ],
    exclusions: ['get|getting|become|trying .. pregnant', 'hamile|gebe kal*', 'hamile kalamıy*'],
  },
  infant: { en: ['@infant|toddler', '1..24 month|months old'], tr: ['1..24 aylık'] },
  youngInfant: {
    en: [
      'newborn*|neonate',
      '1..12 week|weeks|wk old',
      '1..90 day|days old',
      '1..3|one|two|three month|months old',
      'two|three|four|five|six|eight week|weeks old',
      '@infant is|only .. 1..12 week|weeks|wks',
    ],
    tr: [
      'yenidoğan*',
      'yeni doğ*',
      '1..12|bir|iki|üç|dört|altı haftalık .. @infant|oğlum*|kızım*',
      '1..90 günlük .. @infant|oğlum*|kızım*',
      '1..3|bir|iki|üç aylık .. @infant|oğlum*|kızım*',
      '@infant .. 1..90 günlük',
      '@infant .. 1..12 haftalık',
      '@infant .. 1..3|bir|iki|üç aylık',
      'kırkı çıkma*',
    ],
  },
  diabetes: {
    en: [
      'diabet*|insulin',
      'type 1|one',
      'glyburide|glibenclamide|gliclazide|glipizide|glimepiride',
    ],
    tr: ['diyabet*', 'şeker hasta*', 'tip 1'],
  },
  immunosuppression: {
    en: [
      'chemo*|neutropeni*|immunocompromised|immunosuppress*',
      'kidney|liver|marrow transplant',
      'sickle cell',
      'splenectomy|asplenia|leukaemia|leukemia',
    ],
    tr: ['kemoterapi*|kemo', 'böbrek|karaciğer|ilik nakl*'],
  },
  adrenalInsufficiency: { en: ['addison*', 'adrenal insufficiency'], tr: ['addison*'] },
  recentProcedure: {
    en: [
      'day|days|hours|week after|since|post .. surgery|operation|op|sleeve|bypass|liposuction|tuck|bbl|section|procedure|colonoscopy|retrieval',
      'surgery|operation|op|sleeve|bypass|liposuction|tuck|bbl .. days|yesterday',
      'postoperative|postop',
    ],
    tr: [
      'ameliyat*|operasyon*|sezaryen* .. gün|hafta sonra|önce|oldu',
      'dün|yeni .. ameliyat oldu*',
    ],
  },
  missedDialysis: {
    en: ['missed|skipped ~ dialysis|haemodialysis|hemodialysis'],
    tr: ['diyaliz* .. gidemed*|gitmed*|kaçır*|atla*'],
  },
  cancer: { en: ['cancer|metasta*|myeloma|lymphoma'], tr: ['kanser*|metastaz*'] },
  vascularDisease: {
    en: ['atrial fibrillation', 'afib|aneurysm|hypertensi*|coronary|stent|stents'],
    tr: ['anevrizma*|stent*', 'kalp hasta*'],
  },
  anticoagulant: {
    en: ['warfarin|coumadin|anticoagula*|eliquis|apixaban|xarelto|rivaroxaban|thinner|thinners'],
    tr: ['sulandırıcı*'],
  },
  infection: {
    en: ['infection|infected|uti|pneumonia|abscess|pus'],
    tr: ['enfeksiyon*|iltihap*|iltihab*|zatürre*|apse*'],
  },
  wound: {
    en: ['wound|cut|nail|rusty|puncture*|splinter'],
    tr: ['yara|yaras*|çivi*|paslı|kesik*'],
  },
  immobility: {
    en: [
      'flight|flew|bedridden|immobil*|hospitali*|surgery|operation|cast|contracepti*|clot|thrombosis|dvt',
      'bed rest',
      'long drive|trip|journey',
      'birth control',
      'hospital|discharged|bed|pill',
    ],
    tr: ['uçuş*|uçak*|yolculu*|ameliyat*|yatalak|alçı*|pıhtı*', 'doğum kontrol'],
  },
  tropicalTravel: {
    en: [
      'malaria*|tropic*|africa*|nigeria|kenya|ghana|tanzania|uganda|india|amazon|safari',
      'central|south america',
      'southeast asia',
      'tick bite|bites',
      'thailand|cambodia|vietnam|indonesia|pakistan|sudan|congo|brazil|tick|ticks|mosquito*',
    ],
    tr: ['sıtma*|afrika*|hindistan*|kene|kenenin|keneyi'],
  },
  allergenExposure: {
    en: [
      'peanut*|nut|nuts|shellfish|shrimp|prawn*|stung|sting|bee|wasp|penicillin|amoxicillin',
      'allergic reaction',
      'after .. eating|ate|injection|antibiotic*',
      'cashew*|walnut*|almond*|sesame|seafood|hornet',
    ],
    tr: [
      'arı|arılar|fıstık*|fıstığ*|fındık*|ceviz*|karides*|penisilin*',
      'yedikten|iğneden|ilaçtan|antibiyoti*|içtikten .. sonra',
      'alerjik reaksiyon*',
      'arısı|soktu',
    ],
  },
  heatExposure: {
    en: ['in the heat|sun', 'heatwave', 'hot car'],
    tr: ['güneşte|sıcakta', 'güneş* altında'],
  },
  fall: {
    en: ['@fall'],
    tr: ['kaydım'],
    exclusions: [
      'fall|fell asleep',
      'hair|filling|crown|saç*|dolgu*',
      'last year|winter|summer|month',
      'years|months ago',
      'ateş*|tansiyon*|şeker* .. düştü',
    ],
  },
  headImpact: {
    en: [
      'hit|hitting|banged|bumped|struck|knocked|smashed|blow|kicked|landed|@fall .. @head',
      'concussion',
      '@swelling|lump|dent ~ @head ~ @fall|rolled|dropped',
    ],
    tr: ['@head .. çarp*|vurdu*|vurmuş|darbe*', '@head üstü*|üzeri* .. @fall'],
  },
  distress: {
    en: [
      'please help',
      'help me|us|please',
      'what do|should i|we do',
      'hurry|urgent*|asap|panicking|terrified',
    ],
    tr: ['yardım edin*|et', 'ne yap*', 'napay*|napal*|napıca*|acil|acilen|çabuk'],
  },
  electiveIntent: {
    en: [
      'price*|cost*|quote*|appointment*|book|consultation|checkup|package*',
      'check up',
      'looking for',
      'would like',
      'i|id want|like|need .. a|an|my|to|them|it',
      'interested|considering',
    ],
    tr: ['fiyat*|ücret*|teklif*|randevu*|yaptırmak|arıyorum|paket*|istiyorum|düşünüyorum'],
  },
  youngChild: {
    en: ['@infant|toddler|child|kid|son|daughter', '1..6 year|yr|yo'],
    tr: ['çocu*|oğlum*|kızım*|torun*'],
  },
  ingestion: {
    en: [
      'swallowed|ingested',
      'drank|ate .. something|unknown|berries|plant|cigarette*|gummies|edible*',
    ],
    tr: ['yuttu|yutmuş', 'bilmediğ*|bir .. şey* .. içti|içmiş|yemiş'],
  },
} satisfies Record<string, Sign>;
