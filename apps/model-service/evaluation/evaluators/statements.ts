import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type DraftFields, ExtractionError, type ExtractionResult } from '@expense-tracker/domain';
import { sumBy } from 'es-toolkit';

import { extractCsv } from '../../src/csv/extract-csv';
import { createOcrEngine, type OcrEngine } from '../../src/ocr/ocr-engine';
import { extractPdf } from '../../src/pdf/extract-pdf';
import { type Evaluator, getHashBucket } from '../data-set';
import { EVALUATION_CONTEXT } from '../evaluation-context';
import { formatDurations, formatShare } from '../statistics';

/** `type` is "income" for all money in, refunds included. A null date is not scored. */
type ExpectedRow = { date: string | null; alternativeDate?: string; type: string; amount: string };
type StatementLabel = { file: string; password?: string; expected: { currency: string | null; rows: ExpectedRow[] } };
type FileResult = { label: StatementLabel; extraction: ExtractionResult; matchCount: number; durationMs: number };

/** The third of the statements and CSV files that is reported apart from the tuning files. */
const VALIDATION_BUCKET = 1;

function matchesRow({ date, type, isRefund, amount }: DraftFields, expected: ExpectedRow): boolean {
  const isMoneyIn = (type === 'income') !== isRefund;
  const hasDate = expected.date === null || date === expected.date || date === expected.alternativeDate;
  return hasDate && isMoneyIn === (expected.type === 'income') && Number(amount) === Number(expected.amount);
}

function countMatchingRows(drafts: DraftFields[], expectedRows: ExpectedRow[]): number {
  const matchedDrafts = new Set<DraftFields>();
  for (const expected of expectedRows) {
    const draft = drafts.find((candidate) => !matchedDrafts.has(candidate) && matchesRow(candidate, expected));
    if (draft) {
      matchedDrafts.add(draft);
    }
  }
  return matchedDrafts.size;
}

/** A file that is rejected, also with a question, counts as one without rows. */
async function extractFile(
  filePath: string,
  password: string | undefined,
  engine: OcrEngine,
): Promise<ExtractionResult> {
  const bytes = await readFile(filePath);
  try {
    return filePath.endsWith('.pdf')
      ? await extractPdf({ bytes, options: { password } }, EVALUATION_CONTEXT, engine)
      : extractCsv(bytes, EVALUATION_CONTEXT);
  } catch (error) {
    if (error instanceof ExtractionError) {
      return { drafts: [] };
    }
    throw error;
  }
}

function summarizeResults(results: FileResult[]): Record<string, string | number> {
  const matchCount = sumBy(results, (result) => result.matchCount);
  const expectedCount = sumBy(results, ({ label }) => label.expected.rows.length);
  const extractedCount = sumBy(results, ({ extraction }) => extraction.drafts.length);
  const currencyResults = results.filter(({ label }) => label.expected.currency !== null);
  return {
    files: results.length,
    'expected rows': expectedCount,
    extracted: extractedCount,
    matched: matchCount,
    'row F1': expectedCount === 0 ? '—' : `${((200 * matchCount) / (expectedCount + extractedCount)).toFixed(1)}%`,
    currency: formatShare(
      currencyResults.map(({ label, extraction }) => extraction.drafts[0]?.currency === label.expected.currency),
    ),
    'adds up': formatShare(
      results
        .flatMap(({ extraction }) => extraction.balanceCheck ?? [])
        .map(({ difference }) => Number(difference) === 0),
    ),
  };
}

/** Measures PDF statements and CSV files, whose labels both list rows. */
export const statementEvaluator: Evaluator = {
  acceptsLabel: ({ expected }) => expected instanceof Object && 'rows' in expected,

  async evaluateDataSet({ directory, labels }) {
    const engine = await createOcrEngine();
    const results: FileResult[] = [];
    try {
      for (const label of labels as StatementLabel[]) {
        const startTime = performance.now();
        const extraction = await extractFile(path.join(directory, label.file), label.password, engine);
        const durationMs = performance.now() - startTime;
        results.push({
          label,
          extraction,
          durationMs,
          matchCount: countMatchingRows(extraction.drafts, label.expected.rows),
        });
      }
    } finally {
      await engine.close();
    }
    const isValidationFile = ({ label }: FileResult): boolean => getHashBucket(label.file) === VALIDATION_BUCKET;
    console.table({
      all: summarizeResults(results),
      tuning: summarizeResults(results.filter((result) => !isValidationFile(result))),
      validation: summarizeResults(results.filter(isValidationFile)),
    });
    console.log(`Time for each file: ${formatDurations(results.map(({ durationMs }) => durationMs))}`);
  },
};
