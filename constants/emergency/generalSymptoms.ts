import type { Sign } from '@/types/emergency';

/** Whole-body symptoms that count only in a combination. */
export const GENERAL_SYMPTOMS = {
  fever: {
    en: [
      'fever*|febrile|pyrexi*',
      'high|a temp|temperature',
      'temp|temperature .. 38..44|100.4..110',
      'burning up|hot',
      't 38..44|100.4..110',
      '38..44|100.4..110 c|f|degrees',
      'feels|feeling|very|really .. hot',
    ],
    tr: ['ateş*', '38..44 derece*', 'cayır'],
    exclusions: ['hay fever'],
  },
  rigors: { en: ['rigor|rigors|shiver*|chills'], tr: ['titreme*|titriyo*|zangır'] },
  sweating: {
    en: ['sweat*|clammy|diaphore*|drenched'],
    tr: ['ter|terle*|terli*|terler'],
    exclusions: ['night sweats', 'armpit*|underarm*|botox|koltuk*|botoks*', 'gym|exercise'],
  },
  pallor: {
    en: [
      'pale|pallor|ashen|clammy',
      'looks|looking|gone|went grey|gray|white',
      'white as',
      'gone|went|turned white|grey|gray',
      'funny|strange|awful|bad colour|color',
    ],
    tr: ['solgun*|bembeyaz|sapsarı', 'rengi* .. soldu|attı|soluk|kaçtı|kül', 'kireç gibi'],
  },
  mottledSkin: {
    en: ['mottled|mottling', 'skin .. blotchy'],
    tr: ['alacalı|ebruli', 'mermer gibi'],
  },
  dizziness: {
    en: ['dizz*|lightheaded*|woozy|vertigo|spinning', 'light headed*'],
    tr: ['baş* .. dön*', 'sersem*', '@eye karar*', 'gözler* karar*'],
  },
  drowsiness: {
    en: [
      'drows*|letharg*|somnolen*|groggy|listless',
      'very|unusually|really|so|extremely sleepy',
      'more|too|abnormally sleepy',
      'sleepier|sluggish',
      'keeps falling|drifting asleep|off',
    ],
    tr: [
      'uyukl*|dalgın*|uykulu|baygın*',
      'sürekli|hep uyuyo*',
      'uyku hali*',
      'zor uyan*',
      'uyumak istiyo*',
    ],
  },
  confusion: {
    en: ['confus*|muddled|agitat*', 'acting|behaving strange*|weird*|odd*|drunk'],
    tr: ['kafası|aklı|zihni .. karış*|bulan*', 'garip|tuhaf davran*|konuş*', 'şaşkın*|konfüz*'],
    exclusions: ['confused about|by|as|whether|what|which|if', 'confusing'],
  },
  racingHeart: {
    en: [
      '@heart ~ racing|pounding|fast|rapid|irregular*|flutter*',
      'palpitation*|tachycardi*',
      'heart .. going|beating .. crazy|mad|hard',
      'pulse|hr .. 110..300',
      'heart rate .. 110..300',
      '@heart ~ skipping|skips',
    ],
    tr: [
      'çarpıntı*',
      '@heart .. hızlı|hızlan*|düzensiz|çarpıyo*|küt|fırlayacak',
      '@heart .. tekl*',
    ],
  },
  breathSymptom: {
    en: [
      'short|shortness|out of breath*',
      '@cannot|fast|rapid*|deep*|heavy|noisy .. breath*',
      'breathing .. fast|rapid*|deep*|heavi*|quick*|hard',
      'breathless*|wheez*|dyspn*|winded|panting',
      'puffed|puffing|gasp*',
      '@pain ~ breathe|breathing|inspiration|inhale',
      'respiratory rate .. 24..90',
      'oxygen|sats|saturation .. 50..93',
    ],
    tr: [
      '@breathing .. dar*|alamıy*|zor*|kesil*|hızl*|nefese|yetmiy*',
      'hızlı|derin|sık|zor .. @breathing|soluyo*',
      'hırıltı*|hışıltı*',
      '@breathing alınca|alırken .. @pain|batı*',
    ],
    exclusions: ['nose|nostril*|burun*|burnu*'],
  },
  vomiting: {
    en: ['@vomiting|nause*', 'being|been|feel|feeling|was sick', 'throw up'],
    tr: ['bulantı*', 'mide* .. bulan*'],
  },
  diarrhoea: { en: ['diarrh*|diarh*'], tr: ['ishal*'] },
  thirst: {
    en: [
      'very|extreme*|so|constant*|excessive*|always|really thirst*',
      'polydipsia',
      'drinking ~ constantly|excessive*|urinating',
      'thirsty|polyuria',
    ],
    tr: ['çok|aşırı|sürekli susu*|susa*', 'çok|aşırı|sürekli su iç*'],
  },
  lowUrineOutput: {
    en: [
      '@not|barely|hardly|no|little .. peed|peeing|urinat*|urine',
      'dry nappy|nappies|diaper*',
      'sunken eyes',
      'eyes .. sunken',
      'no tears',
      'oliguri*|anuri*',
      '@not keep .. anything|fluids|water|liquids',
      'less|decreased|reduced urin*',
      'dehydrat*',
    ],
    tr: [
      'idrar*|çiş* .. yapmad*|yapmıy*|azaldı|yok',
      'bezi* .. kuru',
      '@eye .. çök*',
      'su bile .. @vomiting|içemiy*|tutamıy*',
    ],
  },
  poorFeeding: {
    en: ['@not|stopped|refus*|poor|poorly .. feed*|drink*|nurs*|breastfeed*'],
    tr: ['emmiy*|emmed*|ememiy*|beslenmiy*|beslenemiy*', 'meme*|mama* .. almıy*|redded*'],
  },
  bleeding: {
    en: ['@bleeding|clots', 'spotting'],
    tr: ['pıhtı*', 'lekelenme*'],
    exclusions: ['gum|gums|brush*|nose|diş*|fırçala*|burun*|burnu*'],
  },
  jaundice: {
    en: ['jaundice*|icter*', 'yellow* ~ skin|eyes'],
    tr: ['sarılık*|sarılığ*', 'cild*|@eye .. sarar*|sarı|sapsarı'],
  },
  rash: { en: ['rash*'], tr: ['döküntü*'] },
  purpleRash: {
    en: ['purple|purplish|bruise* ~ rash|spots|dots|blotch*'],
    tr: ['mor ~ döküntü*|leke*|nokta*|benek*'],
  },
  hives: { en: ['hives|urticaria*|welts'], tr: ['kurdeşen*|ürtiker*|kabardı*|kabarıyo*'] },
  ketones: {
    en: ['ketone*|kussmaul', 'breath ~ fruity|acetone|sweet|pear'],
    tr: ['keton*|aseton*', 'meyve gibi kok*'],
  },
  highGlucose: {
    en: [
      'sugar|sugars|glucose ~ high|250..999',
      'hyperglyc*',
      'missed|skipped|out|without .. insulin',
    ],
    tr: [
      'şeker* .. yüksek|yüksel*|fırla*|250..999',
      'şeker* ~ hi',
      'insülin* .. yapmad*|atla*|bitti|vurmad*',
      'insülin* .. unut*',
    ],
  },
  lowGlucose: {
    en: ['sugar|sugars|glucose ~ low|dropp*|crash*', 'hypo|hypoglyc*'],
    tr: ['şeker* .. düş*', 'hipoglisemi*'],
  },
  severePain: {
    en: [
      '@severe ~ @pain',
      'writhing|screaming|agony',
      'doubled over',
      'really|so|very bad|badly ~ @pain',
      'hurts so|really much|bad|badly',
      '8..10 10',
      '8..10 out of 10',
      'crying|cries .. @pain',
      '@abdomen|@head|side .. killing me|him|her',
    ],
    tr: [
      'kıvran*|dayanamıy*',
      'çok kötü|fena .. @pain',
      'iki büklüm',
      'ağrıdan .. duramıy*|ağlıyo*|bağır*|yerinde',
    ],
  },
  cannotStand: {
    en: [
      '@cannot .. stand|standing|walk|walking',
      '@cannot get up',
      'lost|loss .. balance',
      '@cannot get off .. floor|ground',
      '@cannot move',
      '@cannot .. weight on',
      'staggering',
    ],
    tr: ['kalkamıy*|yürüyemiy*|basamıy*', 'ayakta duramıy*', 'denge* .. kayb*|bozul*'],
  },
  malaise: {
    en: [
      'very|really|extremely|seriously|acutely|so .. unwell|ill|weak',
      'appears|looks|looking .. unwell|ill|toxic|awful|terrible|sick',
      'something .. seriously|very|really wrong',
      'worse|deteriorat* .. fast|quickly|rapidly',
      'rapidly .. worse*|deteriorat*',
      'doom',
    ],
    tr: [
      'fena|kötü oluyo*|oldu*|oldum',
      'durumu .. kötü*|ağır*',
      'kötüleş*|bitkin*',
      'çok halsiz*|kötü|kötüyüm',
    ],
  },
  weakness: {
    en: ['@numbness ~ @limb|@face'],
    tr: ['@limb|@face .. karıncalan*'],
  },
  persistentVomiting: {
    en: [
      'repeated*|persistent*|constant*|keeps|keep|projectile|continuous*|intractable .. @vomiting',
      '@not stop .. @vomiting',
      '@vomiting ~ night|nonstop|repeatedly|constantly',
      'keeps|keep|kept being sick',
    ],
    tr: ['sürekli|durmadan|fışkır* .. @vomiting', '@vomiting .. durmuy*'],
  },
  sharpPain: {
    en: ['sharp|stabbing|tearing .. @pain'],
    tr: ['keskin|bıçak .. @pain|saplan*'],
  },
} satisfies Record<string, Sign>;
