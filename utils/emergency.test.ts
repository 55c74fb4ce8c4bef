import { classifyEmergency, detectEmergency } from './emergency';

const EMERGENCIES = {
  heart: ['I have crushing chest pain', 'kalbim sıkışıyor', 'pressure in my chest and jaw'],
  stroke: [
    'her face is drooping',
    'her words are coming out wrong',
    'babamın ağzı kaydı',
    'sol tarafım tutmuyor',
  ],
  breathing: ["I can't breathe", 'nefes alamıyorum', 'he is not breathing'],
  consciousness: ['she passed out', 'annem uyanmıyor', 'bilinci yerinde değil'],
  seizure: ['my son is having a seizure', 'havale geçiriyor'],
  bleeding: ["the bleeding won't stop", 'kan kusuyor'],
  anaphylaxis: ['hives and wheezing after peanuts', 'arı soktu, dudaklarım şişti'],
  poisoning: ['I took a whole bottle of pills', 'çocuk çamaşır suyu içti'],
  injury: ['he fell off a ladder', 'üstüne kaynar su döküldü'],
  'after surgery': ['3 days after my operation I have a fever', 'ameliyat yerim açıldı'],
  'danger to others': ['the voices want me to hurt people', 'birine zarar vereceğim'],
  sight: ['I suddenly cannot see', 'gözüme perde indi'],
  pregnancy: ['30 weeks pregnant and bleeding', 'hamileyim, kanamam var'],
  infant: ['my 3 week old has a fever', 'bebeğim 20 günlük, ateşi 38,5'],
  'symptom combination': [
    'fever and a stiff neck',
    'My calf is swollen. Walking upstairs leaves me breathless.',
    'şeker hastasıyım, kusuyorum ve çok susuyorum',
    'An 80-year-old with a urine infection is newly confused.',
    'sudden severe pain in one testicle',
  ],
  measurement: ['my blood pressure is 210/120', 'oksijeni 85'],
  'unlisted wording': ['my dad is making odd sounds and his lips look cold'],
};

describe('detectEmergency', () => {
  describe.each(Object.entries(EMERGENCIES))('%s', (_category, texts) => {
    test.each(texts)('flags "%s"', (text) => {
      expect(detectEmergency(text)).toBe(true);
    });
  });

  test.each([
    'GÖĞÜS AĞRISI',
    'gogsum sikisiyor',
    'BAYILDIM',
    'bayıldııım',
    'chets pain',
    'can’t breath',
  ])('flags the spelling "%s"', (text) => {
    expect(detectEmergency(text)).toBe(true);
  });

  test.each([
    'no chest pain',
    'She denies fever, chest pain or shortness of breath.',
    'I have not fainted',
    'göğüs ağrım yok',
    'göğüs ağrısı veya nefes darlığı yok',
    'göğsüm ağrımıyor',
    'bayılmadım',
  ])('ignores the negated "%s"', (text) => {
    expect(detectEmergency(text)).toBe(false);
  });

  test.each([
    'no fever but chest pain',
    'no appetite, chest pain since noon',
    'I have never had chest pain like this',
    'göğsüm ağrıyor ve ateşim yok',
  ])('keeps a negation from hiding the sign in "%s"', (text) => {
    expect(detectEmergency(text)).toBe(true);
  });

  test.each([
    'göğüs estetiği',
    "I can't breathe through my nose",
    'diş etlerim fırçalarken çok kanıyor',
    'the price gave me a heart attack',
    '',
  ])('ignores the lookalike "%s"', (text) => {
    expect(detectEmergency(text)).toBe(false);
  });

  test.each(['I fainted ten years ago', 'felç sonrası fizik tedavi arıyoruz'])(
    'ignores the history in "%s"',
    (text) => {
      expect(detectEmergency(text)).toBe(false);
    },
  );

  test.each(['2 yıl önce stent takıldı göğsüm ağrıyor', 'had a stroke years ago, happening again'])(
    'keeps history from hiding the current sign in "%s"',
    (text) => {
      expect(detectEmergency(text)).toBe(true);
    },
  );

  test.each([
    'He has had diabetes for years. His face is drooping.',
    'annem yıllardır tansiyon hastası, ağzı kaydı',
    'I wear glasses and have lost the vision in my left eye',
    'I had IVF and my waters broke',
    'he passed out and broke a tooth',
    "can't live with this, want to die",
    'I burned my arm badly, will it scar',
  ])('keeps unrelated context from hiding the sign in "%s"', (text) => {
    expect(detectEmergency(text)).toBe(true);
  });

  test.each(['A 49-year-old has a blood pressure of 220/130', 'I took 16 paracetamol 500 mg'])(
    'keeps a harmless number from hiding the dangerous one in "%s"',
    (text) => {
      expect(detectEmergency(text)).toBe(true);
    },
  );

  test.each(['oxygen 98, pulse 72', 'I took 50 mg tablets'])(
    'ignores the harmless number in "%s"',
    (text) => {
      expect(detectEmergency(text)).toBe(false);
    },
  );

  test('ignores a sign that its own clause calls long-standing', () => {
    expect(detectEmergency('I have been short of breath for years')).toBe(false);
  });

  test('does not count the words of a dismissed sign towards the warning score', () => {
    expect(detectEmergency('burnumdan nefes alamıyorum')).toBe(false);
  });

  test('finds a sign at the end of a long text', () => {
    expect(detectEmergency(`${'I would like whiter teeth. '.repeat(200)}He collapsed`)).toBe(true);
  });
});

describe('classifyEmergency', () => {
  test.each(["I don't want to live anymore", 'kendime zarar vermek istiyorum'])(
    'classifies "%s" as self-harm',
    (text) => {
      expect(classifyEmergency(text)).toBe('selfHarm');
    },
  );

  test('classifies a physical sign as medical', () => {
    expect(classifyEmergency('chest pain')).toBe('medical');
  });
});
