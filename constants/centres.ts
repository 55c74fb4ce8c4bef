export const MIN_COMPARED_CENTRE_COUNT = 2;
export const MAX_COMPARED_CENTRE_COUNT = 3;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_REPLY_LENGTH = 500;
export const MAX_CENTRE_PHOTO_COUNT = 10;
export const MAX_INTERVALS_PER_DAY = 4;
export const MAX_CLOSED_DATE_COUNT = 366;
export const SERVICE_DURATION_MINUTES = { min: 5, max: 720 } as const;
export const CENTRE_TEXT_LENGTHS = {
  fullName: { min: 2, max: 80 },
  title: { min: 0, max: 30 },
  specialty: { min: 2, max: 80 },
  address: { min: 5, max: 200 },
  district: { min: 0, max: 60 },
  serviceName: { min: 2, max: 100 },
} as const;
