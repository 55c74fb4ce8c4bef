import type { SupportingSignName } from './supportingSigns';

/**
 * Emergencies that no single sign reveals. A combination applies when the text has at least one
 * sign from each of its groups.
 */
export const COMBINATIONS: Record<string, readonly (readonly SupportingSignName[])[]> = {
  heartAttack: [
    ['chestSymptom', 'armOrJawPain'],
    ['sweating', 'breathSymptom'],
  ],
  heartAttackWithRadiation: [['chestSymptom'], ['armOrJawPain']],
  heartAttackAsIndigestion: [
    ['indigestion'],
    ['sweating'],
    ['armOrJawPain', 'pallor', 'vomiting', 'malaise', 'vascularDisease', 'diabetes'],
  ],
  unstableArrhythmia: [
    ['racingHeart'],
    ['dizziness', 'breathSymptom', 'pallor'],
    ['acuteOnset', 'malaise'],
  ],
  shock: [
    ['pallor'],
    ['sweating', 'racingHeart'],
    ['dizziness', 'drowsiness', 'confusion', 'abdominalPain'],
  ],
  pulmonaryEmbolism: [['swollenCalf'], ['breathSymptom', 'chestSymptom', 'racingHeart']],
  deepVeinThrombosis: [['swollenCalf'], ['calfPain'], ['immobility', 'asymmetry', 'acuteOnset']],
  severeChestInfection: [['fever'], ['breathSymptom'], ['drowsiness', 'racingHeart', 'pallor']],
  meningitis: [['fever', 'severeHeadache'], ['stiffNeck']],
  meningitisWithPhotophobia: [['fever'], ['headache'], ['photophobia']],
  feverWithRash: [
    ['fever'],
    ['rash'],
    ['headache', 'drowsiness', 'stiffNeck', 'dizziness', 'spreadingRedness'],
  ],
  feverWithPurpura: [['fever'], ['purpleRash']],
  sepsis: [
    ['fever', 'rigors', 'infection'],
    ['confusion', 'drowsiness', 'mottledSkin', 'lowUrineOutput'],
  ],
  sepsisWithTachycardia: [
    ['fever', 'rigors'],
    ['racingHeart'],
    ['infection', 'dizziness', 'pallor'],
  ],
  spreadingInfection: [['fever', 'rigors'], ['spreadingRedness']],
  neutropenicFever: [['fever', 'rigors'], ['immunosuppression']],
  malaria: [['fever', 'rigors'], ['tropicalTravel']],
  kidneyInfection: [['fever', 'rigors'], ['flankPain'], ['vomiting']],
  deepNeckInfection: [
    ['fever', 'facialSwelling'],
    ['cannotSwallow', 'jawStiffness'],
  ],
  ketoacidosis: [
    ['diabetes', 'thirst'],
    ['vomiting', 'abdominalPain'],
    ['drowsiness', 'breathSymptom', 'highGlucose', 'thirst'],
  ],
  ketosis: [['ketones'], ['diabetes', 'vomiting', 'thirst']],
  diabeticCrisis: [
    ['diabetes', 'highGlucose'],
    ['confusion', 'drowsiness'],
  ],
  hypoglycaemia: [['lowGlucose'], ['sweating', 'confusion', 'drowsiness']],
  liverFailure: [['jaundice'], ['confusion', 'drowsiness', 'fever']],
  confusionWithIllness: [
    ['confusion'],
    ['headache', 'vomiting', 'drowsiness', 'sweating', 'breathSymptom', 'heatExposure'],
  ],
  appendicitis: [['rightLowerPain'], ['fever', 'vomiting']],
  colic: [['flankPain', 'abdominalPain'], ['severePain'], ['vomiting', 'fever', 'sweating']],
  bowelObstruction: [['cannotPassStool'], ['vomiting']],
  testicularTorsion: [['testicularPain'], ['vomiting', 'acuteOnset', 'severePain']],
  dehydration: [
    ['vomiting', 'diarrhoea'],
    ['lowUrineOutput', 'drowsiness'],
  ],
  caudaEquina: [['backPain'], ['saddleSymptom']],
  headInjury: [
    ['headImpact'],
    [
      'vomiting',
      'drowsiness',
      'confusion',
      'anticoagulant',
      'severeHeadache',
      'bleeding',
      'dizziness',
    ],
  ],
  fallWithFracture: [['fall'], ['cannotStand']],
  posteriorStroke: [
    ['acuteOnset'],
    ['dizziness', 'severeHeadache'],
    ['cannotStand', 'visualDisturbance'],
  ],
  acuteGlaucoma: [
    ['eyePain'],
    ['visualDisturbance'],
    ['vomiting', 'severePain', 'acuteOnset', 'headache'],
  ],
  anaphylaxis: [
    ['allergenExposure', 'hives'],
    ['airwaySwelling', 'breathSymptom', 'cannotSwallow'],
  ],
  anaphylacticShock: [
    ['allergenExposure'],
    ['hives', 'facialSwelling'],
    ['dizziness', 'vomiting', 'acuteOnset'],
  ],
  pregnancyComplication: [
    ['pregnancy'],
    ['bleeding', 'severeHeadache', 'visualDisturbance', 'fluidLeak'],
  ],
  injuryInPregnancy: [['pregnancy'], ['fall']],
  pregnancyWithPain: [
    ['pregnancy'],
    ['abdominalPain'],
    ['severePain', 'dizziness', 'acuteOnset', 'pallor', 'sharpPain'],
  ],
  illNewborn: [
    ['youngInfant'],
    ['fever', 'poorFeeding', 'drowsiness', 'breathSymptom', 'persistentVomiting'],
  ],
  illInfant: [
    ['infant'],
    ['poorFeeding', 'lowUrineOutput', 'drowsiness', 'alarmingAppearance'],
    ['fever', 'vomiting', 'diarrhoea', 'pallor'],
  ],
  heatStroke: [['heatExposure'], ['fever', 'vomiting', 'drowsiness']],
  tetanus: [['jawStiffness'], ['wound']],
  abdominalSepsis: [['abdominalPain'], ['persistentVomiting'], ['fever', 'jaundice']],
  fallWithVomiting: [['fall'], ['vomiting', 'drowsiness', 'confusion']],
  postpartumOrPregnancyFever: [
    ['pregnancy'],
    ['fever', 'rigors'],
    ['racingHeart', 'abdominalPain', 'flankPain', 'malaise'],
  ],
  ketoacidosisInDiabetes: [
    ['diabetes'],
    ['vomiting'],
    ['abdominalPain', 'persistentVomiting', 'malaise'],
  ],
  septicJoint: [['swollenJoint'], ['fever', 'rigors']],
  bleedingWithFaintness: [['bleeding'], ['dizziness', 'pallor', 'racingHeart', 'anticoagulant']],
  orbitalCellulitis: [['orbitalSwelling'], ['fever']],
  cornealInfection: [['redEye'], ['eyePain'], ['visualDisturbance', 'photophobia']],
  bulbarWeakness: [['droopingEyelids', 'visualDisturbance'], ['impairedSwallowing']],
  rhabdomyolysis: [['darkUrine'], ['musclePain']],
  serotoninSyndrome: [['muscleSpasm'], ['fever'], ['sweating', 'confusion', 'racingHeart']],
  adrenalCrisis: [['adrenalInsufficiency'], ['vomiting', 'diarrhoea', 'fever', 'dizziness']],
  spinalInfection: [['backPain'], ['fever'], ['weakness']],
  surgicalComplication: [
    ['recentProcedure'],
    ['fever', 'rigors', 'breathSymptom', 'racingHeart', 'persistentVomiting', 'swollenCalf'],
  ],
  spinalCordCompression: [['cancer'], ['backPain'], ['weakness', 'cannotStand']],
  abdominalIschaemia: [['vascularDisease'], ['abdominalPain'], ['severePain', 'suddenOnset']],
  feverWithImmobility: [['fever'], ['cannotStand']],
  vomitingInPregnancy: [['pregnancy'], ['lowUrineOutput']],
  uraemia: [
    ['missedDialysis'],
    ['racingHeart', 'breathSymptom', 'weakness', 'malaise', 'vomiting'],
  ],
  childIngestion: [['youngChild'], ['ingestion']],
};
