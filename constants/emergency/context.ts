/** Words that set the scope of a match: negation, clause boundaries and time. */

interface NegationGrammar {
  /** 1 when the negator precedes what it negates, -1 when it follows. */
  direction: 1 | -1;
  negators: string;
  /** Negators that can cover a list: "no fever, chest pain or cough". */
  listNegators: string;
  listConjunctions: string;
  /** Words that may stand between a negator and what it negates. */
  fillers: string;
}

export const NEGATION_GRAMMARS: readonly NegationGrammar[] = [
  {
    direction: 1,
    negators: 'not|never|isnt|arent|wasnt|didnt|nor|neither',
    listNegators: 'no|denies|denied|deny|without|dont|doesnt|havent|hasnt',
    listConjunctions: 'or|nor',
    fillers:
      'a|an|any|have|has|had|having|been|feel|feeling|felt|get|getting|got|experience|experienced|experiencing|noticed|history|sign|signs|of|other|associated|real|really|actual|significant|severe|known|currently|recent|in',
  },
  {
    direction: -1,
    negators: 'değil|değilim|değildi|düşünmüyorum|düşünmedim',
    listNegators:
      'yok|yoktu|yoktur|olmadı|olmuyor|olmadan|yaşamadım|yaşamıyorum|yaşamadı|çekmiyorum|geçirmedim|geçirmedi',
    listConjunctions: 've|veya|ya|yada',
    fillers:
      'da|de|hiç|falan|filan|gibi|bir|şey|şikayetim|şikayeti|sorunum|sorun|problemim|durumu|öyküm|herhangi|düşüncem|etmeyi|vermeyi',
  },
];

/** "Never had chest pain like this" reports chest pain, so these words void a sentence's negation. */
export const NEGATION_CANCELLERS = 'like|such|until|till|before|böyle|böylesi';

/** Words that start a new clause even without punctuation. */
export const CLAUSE_OPENERS =
  'and|but|now|however|although|though|then|just|only|except|yet|who|presents|ama|fakat|ancak|şimdi|sadece|yalnız|lakin';

/** Words that end a negated list. */
export const LIST_TERMINATORS = 'when|i|im|ive|he|she|it|is|are|was|am|has|with|var|oldu';

/** A Turkish finite verb ends its clause. English past tenses do not have these endings. */
export const FINITE_VERB_PATTERN = /..(yor|yorum|yo|yom|[dt][iu]m?|m[iu]st?[iu]?m?)$|^var$/;

/** Turkish negates inside the word: "ağrı-mıyor", "bayıl-madım", "ağrı-sız". */
export const NEGATIVE_SUFFIX_PATTERN = /m[iu]yo|m[ae]di(m|k|n|lar|ler)?$|m[ae]mis|m[ae]z$|s[iu]z$/;

/** A sign in the same clause as one of these belongs to the patient's history. */
export const REMOTE_PAST_PHRASES = [
  'year|years|months|yrs|decade|decades ago|back|earlier',
  'last year|summer|winter|spring|autumn',
  'in 1950..2099',
  'as a baby|toddler|child|kid|teenager|teen',
  'in .. childhood',
  'in the past',
  'used to',
  'yıl|sene|ay|yıllar|seneler|aylar önce|evvel',
  'geçen yıl|sene|yaz|kış',
  '1950..2099 yılında|de|da|te|ta',
  'çocukken|küçükken|çocukluğumda|gençken|eskiden|geçmişte|yaşındayken',
];

/** Any of these, anywhere in the text, overrides remote-past phrases and routine contexts. */
export const ACUTE_PHRASES = [
  '@sudden',
  'right|just now',
  'this morning|evening|afternoon',
  'last night',
  'at rest',
  'minutes|mins|hour|hours ago',
  'tonight|today|ambulance|emergency|resting|worsening|unbearable',
  'happening|started|having .. again',
  'now .. worse|again|back',
  'much worse',
  'just @fall|burned|burnt|cut|took|swallowed|collapsed|crashed',
  'will it|this|that .. scar',
  'iz|izi kalır',
  'şu an|anda',
  'az|biraz|dakika|saat önce',
  'bu sabah|akşam|gece',
  'şuan|şuanda|demin|bugün|ambulans*|acil|dakikadır|saattir|dinlenirken|otururken|yine|kötüleş*',
  'for|past|last .. hour|hours|minutes|days',
  '1..14|one|two|three|four|five|few day|days|hour|hours',
  'since yesterday',
  'increasing*|presents|brought',
  'gündür|dünden',
];

/** A sign that can be chronic is routine in the same clause as one of these. */
export const LONG_STANDING_PHRASES = [
  'for|past|last|over .. years|months|year',
  'since childhood|birth',
  'chronic|occasional*|sometimes',
  'yıllardır|yıldır|senedir|senelerdir|aylardır|aydır|kronik|bazen|çocukluğumdan|doğuştan',
  'ara sıra',
  'zaman zaman',
];

/** Treatment of what an earlier event left behind. */
export const REHABILITATION_PHRASES = [
  'rehab*|physio*|rehabilitasyon*|fizyoterapi*',
  'physical|speech therapy',
  'fizik tedavi*',
  'konuşma terapi*',
];

/** Context in which the name of an event, such as "stroke", is not a report of one. */
export const AFTERCARE_PHRASES = [
  ...REHABILITATION_PHRASES,
  'checkup|screening|prevent*|risk|risks|survivor|recovered|recovering|recovery|scar|scars|scarring',
  'check|follow up',
  'family history',
  'runs|run in .. family',
  'died of|from',
  'krizinden|felçten öldü*|kaybet*',
  'second opinion',
  'checkup*|tarama*|riski*|ailede|ailemde|ailemizde|vefat|izi|izler*|izini*|takib*|takip|kontrol|kontrolü|kontrolüm|kontrole',
];

/** Expressions whose words only resemble an emergency. A match cannot use just part of one. */
export const IDIOMS = [
  'blood pressure|test|tests|work|count|results|type|group|donation|vessel|vessels',
  'chest hair|xray|x|ct|workout|press|acne|tattoo|reduction|muscles|fat|liposuction',
  'heart burn',
  'chemical peel*',
  'teeth|dental|deep cleaning',
  'weight loss|gain',
  'lose|losing|lost|gained weight',
  'baby tooth|teeth|hair|hairs|fat|weight',
  'stroke of luck|genius',
  'breast|back|brush|hair stroke|strokes',
  'bad|fresh|smelly breath',
  'breath smells|stinks|odour|odor',
  'take|takes|took my breath away',
  'gave|give|gives me a heart attack',
  'almost|nearly had a heart attack',
  'faint line|lines|scar|scars|mark|marks|spot|spots|smell|ringing|rash|pink',
  'kan tahlil*|test*|değer*|grub*|sayım*|basınc*|bağış*|ver|vermek',
  'göğüs estetiğ*|estetik|büyütme*|küçültme*|dikleştirme*|protez*|kıl*|hastalıkları*|silikon*|ucu*|uçlar*',
  'nefes* kok*',
  'gülme|sinir|ağlama|yeme|tatlı kriz*|nöbet*',
  'gece nöbet*',
  'nöbetçi*',
  'food poisoning',
  'kriz* geçirecektim',
  'kalp kriz* geçirecektim',
  'emergency dentist|dental|c|caesarean|cesarean|contracepti*',
  'non bloody',
  'breathing comfortably|normally|fine|easily|well',
  'dying to|for',
  'die .. hair',
  'live|living with|in|abroad',
  'gözlükle|burunla|dişlerle yaşamak',
  'electric shock pain|pains|sensation*|feeling*',
  'like .. electric shock',
  'elektrik çarp* gibi',
  'gibi elektrik çarp*',
  'bıçak saplan* gibi',
  'blood in .. pee|urine|semen|wee',
  // Numbers that are not a critical measurement or a tablet count
  '20..99 year|years|yaş*|kilo*|kg',
  '10..999 mg|mcg|days|gün|gündür',
  '100..179 60..110',
  'pulse|hr|nabız|nabz* 50..100',
  'heart rate 50..100',
];
