import { BYTES_PER_MEGABYTE, MAX_CSV_BYTES, MAX_PDF_BYTES } from '@expense-tracker/domain';

export const IMPORT_FORMATS = {
  pdf: {
    mimeTypes: ['application/pdf'],
    extensionPattern: /\.pdf$/i,
    maxBytes: MAX_PDF_BYTES,
    wrongTypeMessage: "That isn't a PDF. For a photo, use Scan receipt.",
  },
  csv: {
    // Android's file providers disagree on the type of a CSV file.
    mimeTypes: [
      'text/csv',
      'text/comma-separated-values',
      'text/tab-separated-values',
      'text/plain',
      'application/csv',
      'application/vnd.ms-excel',
    ],
    extensionPattern: /\.(csv|tsv|txt)$/i,
    maxBytes: MAX_CSV_BYTES,
    wrongTypeMessage: "That isn't a CSV file. If it's a spreadsheet, save it as CSV first.",
  },
};

export type ImportKind = keyof typeof IMPORT_FORMATS;

type PickedFile = { name: string; mimeType?: string; size?: number };

// A file system allows 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 63;
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} .()-]/gu;

/** Returns why `file` is refused before its upload, written for the user, or null. The server checks its content. */
export function findFileError({ name, mimeType = '', size }: PickedFile, kind: ImportKind): string | null {
  const { mimeTypes, extensionPattern, maxBytes, wrongTypeMessage } = IMPORT_FORMATS[kind];
  if (!mimeTypes.includes(mimeType) && !extensionPattern.test(name)) {
    return wrongTypeMessage;
  }
  if (size !== undefined && size > maxBytes) {
    return `That file is larger than the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB. Try a shorter period.`;
  }
  return size === 0 ? 'That file is empty. Download it again.' : null;
}

/** Returns `name` as one safe segment of a path. Review shows it as the name of the file. */
export function sanitizeFileName(name: string): string {
  return name.slice(-MAX_FILE_NAME_LENGTH).replace(UNSAFE_FILE_NAME_CHARACTERS, '_');
}
