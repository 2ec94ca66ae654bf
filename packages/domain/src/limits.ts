export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_PDF_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_PDF_PAGES = 100;
export const MAX_PDF_OCR_PAGES = 8;
export const MAX_AUDIO_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_AUDIO_SECONDS = 60;
export const MAX_CSV_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_CSV_ROWS = 20_000;
export const MAX_ATTACHMENT_BYTES_PER_USER = 5 * 1024 * BYTES_PER_MEGABYTE;

/** Applies to a chat message and to a question for the assistant. */
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MERCHANT_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_AMOUNT_INTEGER_DIGITS = 12;

export const MAX_PUSH_MUTATIONS = 500;
export const MAX_PUSH_ROWS = 1000;

export const EXTRACTION_TIMEOUT_MS = 30_000;
