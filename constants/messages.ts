export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_PHOTOS_PER_PICK = 5;
export const MAX_VOICE_DURATION_SEC = 120;
