export const WATER_AMOUNT_ML = { min: 1, max: 2000 } as const;
export const MAX_MEDICATION_NAME_LENGTH = 120;
export const MAX_MEDICATION_DOSE_LENGTH = 60;
export const MAX_DAILY_TIME_COUNT = 6;
/** The length of the water chart and of the dose history. */
export const HISTORY_DAY_COUNT = 7;
