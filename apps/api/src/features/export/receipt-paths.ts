import { normalizeText } from '@expense-tracker/domain';

import type { ExportedReceipt } from './export-queries';

type ReceiptPathGenerator = (receipt: Pick<ExportedReceipt, 'date' | 'merchant' | 'kind'>) => string;

const RECEIPT_DIRECTORY = 'receipts';
const FILE_EXTENSIONS = { image: 'jpg', pdf: 'pdf' };

// Letters, marks and digits of any script. Every other character is reserved or invisible on some file system or shell.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const APOSTROPHE_PATTERN = /['’]/g;

// At 4 bytes each in UTF-8, the whole name stays below the common limit of 255 bytes.
const MAX_MERCHANT_CODE_POINTS = 50;

function buildBaseName(date: string, merchant: string): string {
  const codePoints = Array.from(merchant.normalize('NFC').replace(APOSTROPHE_PATTERN, ''));
  const words = codePoints.slice(0, MAX_MERCHANT_CODE_POINTS).join('').match(WORD_PATTERN) ?? [];
  return [date, ...words].join(' ');
}

/** Returns a function that names the receipts of one archive, such as "receipts/2026-03-02 Café Linden (2).jpg". */
export function createReceiptPathGenerator(): ReceiptPathGenerator {
  const countsByName = new Map<string, number>();
  return ({ date, merchant, kind }) => {
    const baseName = buildBaseName(date, merchant);
    // Windows and macOS treat names that differ only in case as one file.
    const nameKey = normalizeText(baseName);
    const count = (countsByName.get(nameKey) ?? 0) + 1;
    countsByName.set(nameKey, count);
    const suffix = count === 1 ? '' : ` (${count})`;
    return `${RECEIPT_DIRECTORY}/${baseName}${suffix}.${FILE_EXTENSIONS[kind]}`;
  };
}
