import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { buildImage } from './test-files';

export const QUARTER = { from: '2026-01-01', to: '2026-03-31' };

/** Creates a transaction with a photo, and returns the attachment id. */
export async function createTransactionWithPhoto(user, overrides = {}) {
  const { id } = await user.createTransaction(overrides);
  const attachmentId = randomUUID();
  await user.uploadFile(`/attachments/${attachmentId}?transactionId=${id}`, await buildImage());
  return attachmentId;
}

export function parseArchive(bytes) {
  const files = unzipSync(bytes);
  const { data: rows } = Papa.parse(strFromU8(files['transactions.csv']), { header: true, skipEmptyLines: true });
  return { files, paths: Object.keys(files), rows };
}

export async function downloadArchive(user, query = QUARTER) {
  const response = await user.sendRequest('GET', `/export?${new URLSearchParams(query)}`);
  return parseArchive(response.rawPayload);
}
