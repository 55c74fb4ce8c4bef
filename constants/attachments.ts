export const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
