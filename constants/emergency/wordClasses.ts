/** Sets of interchangeable words in both languages. A phrase refers to one as `@name`. */
export const WORD_CLASSES: Record<string, readonly string[]> = {
  // Body parts
  abdomen: [
    'abdomen|abdominal|abdo|stomach*|belly|tummy|gut|epigastri*|quadrant|pelvic|pelvis|navel|umbilic*',
    'karın|karnı*|karında*|mide*|göbe*|kasık*|kasığ*|batın*',
  ],
  back: ['back|backache|flank|loin|kidney|spine', 'sırt*|bel|belim*|beli|belin*|böğr*|böbre*'],
  calf: ['calf|calves|leg|thigh', 'baldır*|bacak|bacakta|bacağ*'],
  chest: [
    'chest|chests|chst|breastbone|sternum|ribcage',
    'göğüs*|göğs*|gögüs*|göüs*|gövs*|göks*|bağrı*',
  ],
  eye: ['eye|eyes|eyeball', 'göz|gözü*|göze|gözde*|gözler*'],
  face: [
    'face|faces|facial|mouth|smile|lip|lips',
    'yüz|yüzü|yüzüm*|yüzünün|yüzünde|yüzde|ağız|ağzı*|dudağ*',
  ],
  head: ['head|skull|forehead', 'baş|başı|başım*|başını*|başına|başından|başında|kafa*'],
  heart: ['heart|heartbeat|pulse', 'kalp|kalb*|kalpte|yüreğ*|nabız|nabz*'],
  limb: [
    'arm|arms|leg|legs|hand|foot|limb|limbs|side',
    'kol|kolu*|kolda|kollar*|bacak*|bacağ*|eli|elim*|elini*|ayağ*|taraf*|yanı|yanım|yanını',
  ],
  airway: [
    'throat|tongue|lip|lips|airway*|windpipe',
    'boğaz*|dil|dili|dilim*|dilin*|dudak*|dudağ*|gırtla*',
  ],
  testicle: [
    'testic*|testis|testes|scrot*|balls|ball',
    'testis*|yumurtam*|hayalar*|hayam*|taşak*|taşağ*|skrotum*',
  ],

  // Symptoms
  bleeding: [
    'bleed*|bled|blood|bloody|haemorrhag*|hemorrhag*',
    'kan|kanı|kanlı|kanlar|kanama*|kanıyo*|kanadı*|kanayan|kanamış',
  ],
  breathing: ['breath*|breth*|breeth*|air', 'nefes*|soluk|soluğ*|solunum*'],
  numbness: [
    'numb|numbness|weak|weakness|limp|dead|paralys*|paralyz*|floppy|useless',
    'uyuş|uyuşt*|uyuşm*|uyuşu*|güçsüz*|kuvvetsiz*|hissiz*|tutmuy*|tutmad*|tutmaz|boşaldı',
  ],
  pain: [
    'pain|pains|painful|pian|ache|aches|aching|hurt*|agony|cramp*|tender*|stomachache|bellyache',
    'ağrı*|ağırıyo*|ağırısı|sancı*|acı|acısı*|acıyo*|kramp*',
  ],
  pressure: [
    'tight*|pressure|pressing|heavy|heaviness|squeez*|crush*|discomfort|weight|elephant|band|vice|vise|clutch*|stabbing|gripping|constrict*',
    'sıkış*|sıkıyo*|sıkılı*|baskı*|basınç|ağırlık|daral*|oturmuş|oturuyo*|oturdu|saplan*|batma*|batıyo*|ezil*|mengene*|bıçak',
  ],
  swelling: ['swell*|swollen|swelled|puff*|oedema|edema', 'şiş|şişt*|şişi*|şişl*|şişm*|şişe*|ödem'],
  vomiting: [
    'vomit*|puk*|throwing|threw|throws|retch*|emesis',
    'kust*|kusu|kusuy*|kusma*|kusmu*|kusar*|kusuca*|istifra*|istifrağ*',
  ],
  fall: ['fell|fall|fallen|slipped|tripped', 'düştü*|düşmüş*|düşüp|düşünce|düşerek|yuvarlan*'],
  swallowed: [
    'swallow*|drank|drunk|ate|eaten|ingest*|inhaled|breathed|took|taken|chewed|sipped',
    'içti*|içmiş*|içip|yuttu*|yutmuş*|yedi|yedim|yemiş*|aldı|aldım|almış*|soludu*',
  ],

  // Qualifiers
  cannot: [
    'cant|cannot|couldnt|unable|inability|barely|hardly|struggl*|trouble|difficult*|hard|impossible|fighting',
  ],
  not: [
    'not|isnt|wont|doesnt|didnt|hasnt|havent|wouldnt|arent|dont|cant|cannot|couldnt|unable|never',
  ],
  severe: [
    'severe*|excruciating|unbearabl*|agonis*|agoniz*|agony|worst|intense*|extreme*|terrible|horrible|horrific|awful|violent*|blinding|screaming|writhing|doubled|insane',
    'şiddetli*|dayanılmaz|dayanamıy*|korkunç|müthiş|feci|kıvran*|berbat|inanılmaz|dehşet',
  ],
  sudden: [
    'sudden*|abrupt*|acute|acutely|instantly|nowhere',
    'ani|aniden|birden|birdenbire|ansızın|anda',
  ],
  side: ['left|right|one|half', 'sol|sağ|tek|yarısı*'],

  // People and things
  infant: ['baby|babys|newborn*|infant*|neonate', 'bebek|bebeğ*|bebekte|bebiş*|yenidoğan*'],
  medicine: [
    'pill|pills|tablet*|meds|medicine*|medication*|painkillers|capsules|paracetamol|tylenol|acetaminophen|ibuprofen|aspirin*|insulin|xanax|opioid*|antidepressant*|drugs|analgesic*|sedative*|codeine|tramadol|oxycodone|morphine|diazepam|valium|lithium|sertraline',
    'hap|hapı*|haplar*|ilaç*|ilacı*|parol*|kesici*|antidepresan*|uyuşturucu*',
  ],
  toxin: [
    'bleach|detergent|antifreeze|pesticide*|insecticide|weedkiller|poison|cleaner|cleaning|chemical*|petrol|gasoline|kerosene|methanol|battery|batteries|magnet|magnets|fumes|lye|thinner|toadstool*|pod',
    'çamaşır|deterjan*|zehir|zehri*|kimyasal*|tiner*|benzin*|gazyağ*|kezzap|antifriz*|pil|pili*|mıknatıs*|açıcı*|çözücü*|ruhu*|temizlik|naftalin*',
  ],
};
