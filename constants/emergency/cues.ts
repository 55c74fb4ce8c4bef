import type { Sign } from '@/types/emergency';

import { AFTERCARE_PHRASES, LONG_STANDING_PHRASES, REMOTE_PAST_PHRASES } from './context';

/**
 * Single words that shift the warning score. They catch a description that no phrase foresaw,
 * such as a relative, a vital organ and something that it has stopped doing.
 */
export const CUES = {
  witness: {
    en: [
      'my|our .. dad*|father*|mum*|mom*|mother*|husband*|wife*|son|sons|daughter*|kid*|child*|boy|girl|brother*|sister*|friend*|boyfriend|girlfriend|partner|neighbo*|roommate|colleague|uncle|aunt',
      'grandpa*|grandma*|grandad*|grandfather*|grandmother*|granny|nan|hubby|toddler|@infant|hes|shes|someone',
      'my|our 1..24 week|month|year|yr old',
    ],
    tr: [
      'baba*|anne*|dede*|nine*|eşim*|kocam*|karım*|oğl*|kızım*|çocuk|çocuğ*|kardeş*|abim*|abla*|arkadaş*|komşu*|kayın*|teyze*|amca*|dayım*|halam*|torun*|biri',
    ],
    exclusions: ['my|our .. has|had .. similar|same'],
  },
  vitalFunction: {
    en: ['chest|heart|ribs|lungs|breath*|breth*|conscious*|airway|tongue'],
    tr: ['@chest|kalb*|nefes*|soluk|soluğ*|dili|dilim|bilinc*|nabz*'],
    exclusions: ['heart rate|sounds', 'lungs|chest .. clear|normal'],
  },
  responsiveness: {
    en: ['speech|speak*|talk*|words|awake|wake|respon*|answer*|understand*'],
    tr: ['konuş*|uyan*|tepki*'],
  },
  vulnerableBodyPart: {
    en: ['head|neck|throat|face|mouth|lips|arm|side|@eye|vision|@abdomen|body|bone'],
    tr: ['@head|boyn*|boğaz*|@face|kolu*|taraf*|@eye|karnı*|vücud*|kemik|kemiğ*'],
  },
  incapacity: {
    en: ['cant|cannot|wont|unable|barely|isnt|struggl*|stopped', 'no longer'],
    tr: [
      'alamıy*|yapamıy*|edemiy*|duramıy*|kalkamıy*|açamıy*|göremiy*|tutamıy*|oynatamıy*|etmiy*|vermiy*|gelmiy*|durmuy*|çıkmıy*|görmüy*|bilmiy*|duymuy*|tutmuy*|olmuy*|zorlan*',
    ],
  },
  alarmingAppearance: {
    en: [
      'blue|purple|grey|gray|floppy|limp|stiff|shaking|jerk*|twitch*|foam*|froth*|drool*|gurgl*|screaming|staring|blank|bulging|glazed|cold|twisted|bent|floor|ground|gagging|moaning|groaning|pumping|spurting|slumped|blotchy',
    ],
    tr: [
      'mosmor|morar*|kaskatı|kasıl*|titri*|köpü*|salya*|çığlık|bağırıyo*|inliyo*|yerde|yere|buz|hareketsiz|yamu*|cılız|hırlıyo*',
      'boş bak*',
    ],
  },
  injuryEvent: {
    en: [
      'hit|struck|thrown|smashed|slammed|crash*|accident*|attacked|bitten|stung|sliced|slashed|gash*|ripped|snapped|crushed|trapped|stuck|spilled|splashed|burned|burnt|swallowed|drank|ate|inhaled|shock*|knife|fire|smoke|gas',
      '@fall .. on|onto|from|off|down',
      'rolled|tumbled off|down',
      'went through .. window|glass|windscreen',
      'swallow|overdid|wound|injured|injury|stabbed|punched|kicked|bite',
    ],
    tr: [
      'çarptı*|çarpmış|kaza*|kesti*|kesildi|kırıldı|koptu|ezildi|sıkıştı|battı|saplandı|ısırdı|soktu|yandı|döküldü|yuttu*|yutmuş|içti|içmiş|yedi|yemiş|kaçtı|patladı|duman*|yanmış|girdi',
      'üstüne|üzerine|kafasına|başına .. @fall',
      'yapıştı|yaralan*|darbe|tekme*|yumruk*|fırladı',
    ],
  },
  abnormalChange: {
    en: ['funny|weird*|odd|oddly|strange*|wrong', 'not right|normal', 'was fine .. now|then|until'],
    tr: ['garip*|tuhaf*|acayip*', 'bir şey* oldu|oluyo*', 'iyiydi'],
    exclusions: ['whats|what .. wrong'],
  },
  intensifier: {
    en: [
      '@severe|badly|massive|nonstop|everywhere|buckets|covered|rapidly|worse|worsening',
      'really|very|so bad',
    ],
    tr: ['fena|aşırı|durmadan|gittikçe|feci', 'çok kötü'],
  },
  mildness: {
    en: [
      'mild*|slight*|minor|small|bit',
      'low grade',
      'otherwise well|fine|healthy',
      'feeding|eating|drinking|playing normally|well',
    ],
    tr: ['hafif*|biraz|ufak|azıcık'],
    exclusions: ['dog|snake|cat|tongue'],
  },
  commonInfection: {
    en: [
      'sore throat',
      'runny|blocked|stuffy nose',
      'congestion|sneez*|sinus*|tonsil*|earache|flu|itch*',
      'a cold',
      'ear infection',
      'nose .. blocked|stuffy|runny',
    ],
    tr: [
      'grip|nezle|hapşır*|sinüzit*|bademcik*|kaşın*',
      'burun* ak*|tıkan*',
      'boğaz* ağrı*',
      'soğuk algın*',
    ],
  },
  electiveTopic: {
    en: [
      'tooth*|teeth|dental|dentist|gum|gums|molar|crown|veneer*|implant*|braces|hair|acne|wrinkle*|botox|filler*|cosmetic|lift|tattoo|mole|laser|glasses|varicose|snor*|ivf|therapy|diet',
      'replacement|hearing',
      'exam|cataract*|sleeve|reduction|fertility',
    ],
    tr: [
      'diş|dişi*|dişl*|dişç*|dolgu*|saç|saçı*|saçl*|sivilce*|kırışık*|botoks*|estetik|estetiğ*|lazer*|gözlük*|varis*|horl*|terapi*|diyet*',
      'protez*',
      'muayene*|katarakt*|küçült*|işitme',
    ],
  },
  longStanding: {
    en: [
      ...LONG_STANDING_PHRASES,
      ...REMOTE_PAST_PHRASES,
      ...AFTERCARE_PHRASES,
      'always|often|usually|whenever|recurr*',
      'most|every mornings|days|nights|month|evenings',
      'after|before meals|eating|school|work',
      'times|twice|once a month|week|year',
      'on and off',
      'for .. weeks',
      'migraine*',
    ],
    tr: [
      'genelde|genellikle|geceleri|sabahları|haftadır',
      'sık sık',
      'ayda|haftada|migren*',
      'yemek* sonra',
    ],
  },
  priorAssessment: {
    en: [
      'mri|ultrasound|endoscopy|biopsy|echo|holter|eeg|specialist',
      'scan|scans|tests show*|were',
      'stopped working',
    ],
    tr: ['mr|emar|ultrason*|endoskopi*|biyopsi*|tahlil*|tetkik*|dediler|dendi|varmış'],
  },
  oppressiveFeeling: {
    en: ['crush*|squeez*|tight*|pressure|heaviness|tearing|stabbing|choke*'],
    tr: ['sıkış*|daral*|baskı*|tıkanıyo*|saplan*|yırtıl*'],
  },
  suddenOnset: {
    en: ['@sudden', 'out of the blue'],
    tr: ['durup dururken', 'durduk yere'],
  },
  pain: {
    en: ['@pain|headache*'],
    tr: ['zonkl*'],
  },
  unprecedented: {
    en: ['worst', 'never .. before|like', 'ever had|felt'],
    tr: ['hayatımda|hayatımın|ömrümde', 'hiç böyle'],
  },
  minorBodyPart: {
    en: [
      'knee|knees|ankle*|heel|toe|toes|finger|fingers|nail|nails|wrist|elbow|ear|ears|eyelid*|joint|joints|tendon|muscle|hamstring*|period|periods',
    ],
    tr: ['diz|dizi*|dizl*|topuk*|topuğ*|parma*|tırna*|dirse*|kula*|eklem*|adet*|regl*'],
  },
} satisfies Record<string, Sign>;
