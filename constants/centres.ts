export const MIN_COMPARED_CENTRES = 2;
export const MAX_COMPARED_CENTRES = 3;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_REPLY_LENGTH = 500;
export const MAX_CENTRE_PHOTOS = 10;
export const MAX_INTERVALS_PER_DAY = 4;
export const MAX_CLOSED_DATES = 366;
export const SERVICE_DURATION_MINUTES = { min: 5, max: 720 } as const;
