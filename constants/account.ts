/** Identifies the text of the `consent` locale namespace. The server stores it with the consent. */
export const consentVersion = '1';

export const displayNameLength = { min: 2, max: 60 };
export const minBirthYear = 1900;
export const waterGoalRangeMl = { min: 500, max: 5000 };
