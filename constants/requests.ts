export const MIN_COMPLAINT_LENGTH = 20;
export const MAX_COMPLAINT_LENGTH = 1000;
export const MAX_REQUEST_FILE_COUNT = 5;
export const MAX_REQUEST_CENTRE_COUNT = 10;
export const MAX_OFFER_NOTE_LENGTH = 500;

export const REQUEST_STEPS = ['complaint', 'area', 'files', 'centres', 'review'] as const;
