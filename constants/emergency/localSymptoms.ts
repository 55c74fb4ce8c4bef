import type { Sign } from '@/types/emergency';

/** Symptoms of one body part that count only in a combination. */
export const LOCAL_SYMPTOMS = {
  headache: { en: ['headache*', '@head ~ @pain|pounding|throbbing'], tr: ['başağrı*'] },
  severeHeadache: {
    en: ['@severe|bad|splitting|pounding|worsening .. headache*', 'headache ~ @not .. away'],
    tr: ['@severe|geçmeyen|kötü .. @head ağrı*', '@head .. çok|@severe ağrı*', '@head çatl*'],
  },
  stiffNeck: {
    en: ['neck ~ stiff*|rigid*', '@cannot .. bend|move|turn .. neck', 'nuchal|meningism*'],
    tr: ['ense*|boyn*|boyun* .. sert*|tutul*|kaskatı|eğemiy*|bükemiy*|oynatamıy*|çeviremiy*'],
  },
  photophobia: {
    en: ['photophobi*', 'light|lights ~ hurt*|sensitiv*|bother*|stand|painful'],
    tr: ['ışık*|ışığ* .. rahatsız|bakamıy*|hassas*|dayanamıy*'],
  },
  visualDisturbance: {
    en: [
      'blur*|halo|halos|haloes|diplopia',
      'double vision',
      'seeing double|spots|stars|flash*',
      'flashing lights',
      'sees|see|seeing .. spots|rings|stars|flash*|sparkl*',
      'reduced|decreased|worse|hazy|cloudy .. vision|acuity',
    ],
    tr: ['bulanık*|hale|haleler|halka*', 'çift gör*', 'ışık çak*', 'önü* .. ışık*|parıltı*|sinek*'],
  },
  eyePain: { en: ['@eye ~ @pain'], tr: ['@eye .. zonkl*'] },
  facialSwelling: {
    en: ['face|facial|neck|jaw|eyes ~ @swelling', 'face .. blowing|ballooning|balloon'],
    tr: ['yüzü*|boyn*|çene*|gözler* ~ @swelling', 'yüzü* .. davul|balon'],
  },
  airwaySwelling: {
    en: [
      '@airway|face ~ @swelling',
      'throat ~ tight*',
      'voice ~ hoarse|croaky|changing',
      'develop*|@sudden .. hoarse*',
    ],
    tr: ['yüzü* .. @swelling', 'boğaz* .. sıkış*|düğüm*', 'ses* kısıl*'],
  },
  cannotSwallow: {
    en: [
      'cant|cannot|unable|barely|hardly .. swallow*',
      'drooling',
      'muffled voice',
      'spit|spits|spitting|pooling .. saliva',
      'hot potato',
    ],
    tr: ['yutamıy*|yutkunamıy*', 'salya* ak*'],
  },
  impairedSwallowing: {
    en: ['@cannot .. swallow*', 'dysphagia'],
    tr: ['yut* .. zorlan*|güçlü*'],
  },
  jawStiffness: {
    en: ['jaw ~ stiff*|lock*|spasm*|rigid*', '@cannot .. open* .. mouth|jaw'],
    tr: ['çene* .. kilit*|kasıl*|sert*', 'ağzı* .. açamıy*'],
  },
  chestSymptom: {
    en: ['@chest ~ burn*|funny|strange|odd|weird|uncomfortable|sore|@pain|@pressure'],
    tr: ['@chest .. yanma*|yanıyo*|sıkıntı*|rahatsız*|tuhaf'],
  },
  armOrJawPain: {
    en: [
      'left arm|shoulder ~ @pain|numb*|tingl*|heavy',
      'jaw ~ @pain',
      'down|into|to .. arm|jaw',
      'between .. shoulder blades',
    ],
    tr: [
      'sol kol*|omz*|omuz* .. @pain|uyuş*',
      'çene*|kolum* .. vur*|yayıl*|ağrı*',
      'sol kol* .. ağırlaş*',
    ],
  },
  indigestion: {
    en: ['indigestion|heartburn|epigastri*'],
    tr: ['hazımsızlık*', 'mide* .. yan*|ağrı*|baskı*'],
  },
  abdominalPain: {
    en: [
      '@abdomen ~ @pain',
      'stomachache|bellyache|cramps|cramping',
      '@pain .. one|left|right side',
      'shoulder tip',
    ],
    tr: ['sancı*'],
  },
  rightLowerPain: {
    en: [
      'lower|bottom right ~ @pain|@abdomen',
      'right lower|iliac ~ @pain|@abdomen|fossa',
      'right side ~ @abdomen',
      '@abdomen ~ @pain ~ bump|bumps|jump*|appetite',
      'umbilic*|navel|button ~ right',
      'tender* .. right',
      'rlq|rif',
    ],
    tr: ['sağ alt*|kası* ~ @pain|@abdomen', '@abdomen sağ* ~ @pain'],
    exclusions: ['tooth|teeth|molar|jaw|gum|diş*|çene*'],
  },
  flankPain: {
    en: ['flank|loin|kidney|side ~ @pain'],
    tr: ['böğr*|böbre*|yanım* ~ @pain', 'yan ağrı*'],
  },
  cannotPassStool: {
    en: [
      '@not .. pass* .. gas|wind|stool',
      '@abdomen ~ distended',
      'no bowel movement*',
      '@not opened .. bowels',
      '@abdomen .. swollen',
    ],
    tr: ['gaz* .. çıkaramıy*|çıkmıy*', 'tuvalete|abdest* .. çıkamıy*|yapamıy*'],
  },
  testicularPain: {
    en: ['@testicle ~ @pain|@swelling', 'holding|clutching|grabbing .. @testicle'],
    tr: ['torba* .. @swelling'],
    exclusions: ['foot|feet'],
  },
  backPain: {
    en: ['@back ~ @pain', 'sciatica|backache', 'slipped|herniated disc|disk'],
    tr: ['bel fıtı*'],
  },
  saddleSymptom: {
    en: [
      'numb* ~ groin|saddle|genital*|buttock*|perine*|bum|crotch|thighs',
      'numb* between .. legs',
      'lost|loss|losing|@cannot .. control ~ bladder|bowel*',
      'wet|wetting|soiled myself|himself|herself',
      'incontinen*',
      'both legs ~ @numbness',
      'numb* ~ anus|anal|backside',
      '@cannot .. passing|pass urine',
      '@not feel .. bum|bottom|buttock*|groin|genital*|pee',
      '@not tell|feel .. weeing|peeing|urinating',
    ],
    tr: [
      'idrar*|dışkı*|altı* .. kaçır*|tutamıy*',
      'makat*|kasık*|apış*|genital|oturak .. uyuş*|hissiz*',
      'iki bacağ* .. @numbness',
    ],
    exclusions: ['no|denies .. bladder|bowel|saddle'],
  },
  swollenCalf: {
    en: ['@calf ~ @swelling', 'dvt', '@calf ~ larger|bigger'],
    tr: ['@calf .. davul'],
  },
  asymmetry: {
    en: ['one leg|calf', 'left|right calf', 'larger|bigger than', 'unilateral*'],
    tr: ['tek|bir bacağ*|baldır*', 'sol|sağ baldır*'],
  },
  calfPain: {
    en: ['@calf ~ @pain|warm|hot|red', '@calf ~ erythema*', 'tender* .. vein|veins'],
    tr: ['@calf ~ sıcak*|kızar*'],
  },
  spreadingRedness: {
    en: [
      'red streak*|line|lines',
      'redness|infection|swelling ~ spreading',
      'skin ~ black|blackened',
      'spreading red*',
      'out of proportion',
      'skin ~ peeling|sloughing',
      'black toe|toes|foot|skin',
      'gangrene',
    ],
    tr: ['kızarıklı* .. yayıl*', 'kırmızı çizgi*'],
  },
  fluidLeak: {
    en: [
      'leak*|gush* .. fluid|water',
      'fluid .. leak*',
      'contractions',
      'water|fluid|liquid .. running|trickl*|dripping|pouring|coming',
    ],
    tr: ['su|sıvı gel*', 'kasılma*'],
  },
  redEye: { en: ['@eye ~ red|bloodshot'], tr: ['@eye .. kızar*|kıpkırmızı|kanlan*'] },
  orbitalSwelling: {
    en: [
      '@eye|eyelid* ~ @swelling ~ shut|closed',
      '@eye ~ bulging|protrud*|forward',
      'proptosis|periorbital',
    ],
    tr: ['@eye .. @swelling ~ kapan*|açamıy*'],
  },
  droopingEyelids: { en: ['eyelid* ~ droop*', 'ptosis'], tr: ['kapak*|kapağ* .. düş*'] },
  darkUrine: {
    en: ['urine|pee|wee ~ cola|coke|tea|brown'],
    tr: ['idrar*|çiş* .. kola|çay|kahverengi'],
  },
  musclePain: { en: ['muscle|muscles ~ @pain|@swelling'], tr: ['kas|kaslar* .. @pain'] },
  muscleSpasm: {
    en: ['muscle|muscles ~ jerk*|rigid*|spasm*|twitch*', 'clonus|hyperreflexi*'],
    tr: ['kas|kaslar* .. kasıl*|seğir*|kaskatı'],
  },
  swollenJoint: {
    en: ['knee|joint|hip|elbow ~ @swelling ~ hot|red|warm'],
    tr: ['diz|dizi*|eklem* ~ @swelling ~ sıcak*|kızar*'],
  },
} satisfies Record<string, Sign>;
