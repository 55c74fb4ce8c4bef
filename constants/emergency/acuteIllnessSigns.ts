import type { Sign } from '@/types/emergency';

import { LONG_STANDING_PHRASES } from './context';

/** Abdomen, urinary tract, pregnancy and infants. Each sign is an emergency by itself. */
export const ACUTE_ILLNESS_SIGNS: Record<string, Sign> = {
  acuteAbdomen: {
    en: [
      '@abdomen|flank|loin|groin ~ @pain ~ @severe|@sudden',
      '@severe|@sudden .. @abdomen|flank|loin|groin|side ~ @pain',
      '@severe|@sudden .. @pain ~ lower|right|left|my .. @abdomen|side',
      '@abdomen ~ rigid*|board|guarding|rebound|rock',
      'tearing|ripping ~ @pain|@back|@chest|@abdomen',
      '@pain ~ lower right .. @abdomen',
      '@pain ~ right lower .. @abdomen',
      'flank|loin|back ~ radiat*|spread*|shoot* .. groin',
      '@vomiting ~ faeces|feces|faecal|fecal|bilious|green',
      '@abdomen is|feels|went|gone .. hard ~ @pain',
      'pulsating|pulsatile ~ mass|lump|@abdomen',
      '@pain ~ moved|migrat*|shifted .. right',
      'hernia ~ stuck|hard|purple|@vomiting',
      '@abdomen ~ @pain ~ @cannot .. stand|move|walk|straighten',
    ],
    tr: [
      '@abdomen|böğr*|yan ~ @pain|saplan* ~ @severe|@sudden|bıçak',
      '@severe|@sudden|bıçak .. @abdomen|böğr* ~ @pain',
      '@abdomen .. tahta|taş|kaskatı',
      'yırtıl* ~ @back|@chest|@abdomen',
      'sağ alt* ~ @abdomen ~ @pain',
      '@abdomen sağ alt* .. @pain',
      'yeşil|safralı @vomiting',
      '@abdomen .. çok kötü|fena .. @pain',
      '@pain ~ sağ* .. kaydı|indi|vurdu ~ @abdomen',
    ],
    routineContexts: [...LONG_STANDING_PHRASES, 'period|periods|menstrua*|adet*|regl*'],
  },
  testicularPain: {
    en: ['@testicle ~ @pain|@swelling ~ @severe|@sudden', '@severe|@sudden .. @pain ~ @testicle'],
    tr: ['@severe|@sudden ~ @testicle ~ @pain|@swelling', 'yumurtalığ* ~ @pain ~ @severe|@sudden'],
    exclusions: ['foot|feet|eye'],
  },
  urinaryEmergency: {
    en: [
      'cant|cannot|couldnt|unable|havent|hasnt .. pee|peed|urinate*|wee',
      'cant|cannot|couldnt|unable|havent|hasnt .. pass* .. urine',
      'urinary retention',
      'erection ~ hours',
      'priapism',
    ],
    tr: ['idrar*|çiş* .. yapamıy*|yapamad*|çıkamıy*|çıkmıy*', 'işeyemiy*'],
    exclusions: ['hold|control|properly|fully|rahat|tam'],
    routineContexts: LONG_STANDING_PHRASES,
  },
  obstetricEmergency: {
    en: [
      'water|waters .. broke|broken|breaking',
      'in labour|labor',
      'contractions ~ minutes|mins',
      'baby .. coming|crowning',
      'eclampsia|preeclampsia|ectopic|miscarrying|abruption',
      'having a miscarriage',
      'baby ~ @not|stopped|less|reduced .. moving|move|moved|kick*|movement*',
      '@not .. felt|feel .. baby',
      'no|reduced|decreased fetal|foetal movement*',
      '@not|no .. kicks|movements ~ pregnant|baby|weeks',
    ],
    tr: [
      'suyum|suyu geldi|geliyo*|patladı|boşaldı',
      'doğum* .. başladı|sancı*',
      'dış gebelik',
      'preeklampsi*',
      'düşük yapıyo*',
      '@infant .. hareket* .. etmiy*|hissetmiy*|hissedemiy*|azaldı|durdu|yok',
      '@infant .. oynamıy*|kıpırdamıy*|tekmelemiy*',
    ],
    routineContexts: [
      'history of',
      'previous|ivf|fertility|tüp|geçirdim|geçirmiştim',
      'after .. ectopic',
    ],
  },
  infantEmergency: {
    en: [
      '@infant|child|toddler|son|daughter|hes|shes ~ floppy|limp|grunting|listless',
      'fontanel*|spot ~ bulging|sunken',
      'no wet nappy|nappies|diaper*',
      'high pitched cry*',
      'inconsolabl*',
    ],
    tr: [
      'bıngılda* .. şiş*|kabar*|çök*',
      '@infant ~ morar*|mosmor|inliyo*|pelte|hareketsiz',
      '@infant .. ağlamıy* ~ ses*|hareket*',
    ],
    exclusions: ['a|slight limp'],
  },
  nonBlanchingRash: {
    en: [
      'rash|spots|dots ~ @not .. fade*|fading|blanch*|disappear* ~ press*|glass',
      'non blanching',
      'nonblanching|petechia*|purpur*',
      'rash|spots ~ stays|remains|still ~ glass|press*',
    ],
    tr: ['bastır*|basınca|bardak* .. solmuy*|solmayan|kaybolmuy*|kaybolmayan|geçmeyen'],
  },
};
