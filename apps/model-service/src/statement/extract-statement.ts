import type { ExtractionContext, ExtractionOptions, ExtractionResult } from '@expense-tracker/domain';

import type { TextPage } from '../layout/text-page';
import { isStatement } from './detect-statement';
import { readPages } from './geometry/read-pages';
import { interpretStatement } from './interpret-statement';
import { readTables } from './table/transaction-rows';

/** Reads the rows of a bank or card statement. Returns null when `pages` are another kind of document. */
export function extractStatement(
  pages: TextPage[],
  context: ExtractionContext,
  options: ExtractionOptions = {},
): ExtractionResult | null {
  const document = readPages(pages);
  const content = readTables(document, context.timeZone);
  if (!isStatement(document, content)) {
    return null;
  }
  const result = interpretStatement(document, content, context, options);
  return result.drafts.length > 0 ? { ...result, documentType: 'statement' } : null;
}
