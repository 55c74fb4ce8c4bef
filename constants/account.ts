/** Identifies the text of the `consent` locale namespace. The server stores it with the consent. */
export const CONSENT_VERSION = '1';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 60 };
export const CITY_LENGTH = { min: 2, max: 80 };
export const MIN_BIRTH_YEAR = 1900;
export const WATER_GOAL_ML = { min: 500, max: 5000 };
