import type { DocumentType, Transaction } from './transaction';

/** A statement holds unrelated rows, so it is no receipt. Nor is a PDF of unknown type, which may be a statement. */
export const RECEIPT_DOCUMENT_TYPES: readonly DocumentType[] = ['receipt', 'invoice'];

export function hasReceipt({ documentType }: Transaction): boolean {
  return documentType !== null && RECEIPT_DOCUMENT_TYPES.includes(documentType);
}
