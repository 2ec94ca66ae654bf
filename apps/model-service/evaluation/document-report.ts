import { type DraftFields, ExtractionError, isLowConfidence } from '@expense-tracker/domain';

import { isValidationFile } from './data-set';
import { type DocumentLabel, type FieldScores, SCORED_FIELDS, scoreFields } from './score-fields';
import { formatDurations, formatShare } from './statistics';

type DocumentResult = { label: DocumentLabel; scores: FieldScores; isTotalHighlighted: boolean; durationMs: number };
type ExtractFields = (label: DocumentLabel) => Promise<DraftFields | null>;

async function measureDocument(label: DocumentLabel, extractFields: ExtractFields): Promise<DocumentResult> {
  const startTime = performance.now();
  const fields = await extractFields(label).catch((error: unknown) => {
    if (error instanceof ExtractionError) {
      return null;
    }
    throw error;
  });
  return {
    label,
    durationMs: performance.now() - startTime,
    scores: scoreFields(fields, label),
    isTotalHighlighted: isLowConfidence(fields?.confidence.amount ?? 0),
  };
}

function summarizeAccuracy(results: DocumentResult[]): Record<string, string> {
  return Object.fromEntries(
    SCORED_FIELDS.map((field) => [field, formatShare(results.flatMap(({ scores }) => scores[field] ?? []))]),
  );
}

function summarizeHighlighting(results: DocumentResult[]): Record<string, string> {
  const scored = results.filter(({ scores }) => scores.amount !== undefined);
  const right = scored.filter(({ scores }) => scores.amount);
  return {
    'documents with a wrong total not highlighted': formatShare(
      scored.map((result) => !result.scores.amount && !result.isTotalHighlighted),
    ),
    'right totals not highlighted': formatShare(right.map((result) => !result.isTotalHighlighted)),
  };
}

function printTable(groups: [string, DocumentResult[]][], summarizeResults: typeof summarizeAccuracy): void {
  console.table(Object.fromEntries(groups.map(([name, results]) => [name, summarizeResults(results)])));
}

/** Extracts each receipt or invoice in turn, then prints accuracy by split and language, highlighting and timing. */
export async function evaluateDocuments(labels: DocumentLabel[], extractFields: ExtractFields): Promise<void> {
  const results: DocumentResult[] = [];
  for (const label of labels) {
    results.push(await measureDocument(label, extractFields));
  }
  const splits = Object.entries({
    all: results,
    tuning: results.filter(({ label }) => !isValidationFile(label.file)),
    validation: results.filter(({ label }) => isValidationFile(label.file)),
  });
  const languages = [...new Set(labels.map(({ language }) => language))].sort();
  printTable(splits, summarizeAccuracy);
  printTable(
    languages.map((language) => [language, results.filter(({ label }) => label.language === language)]),
    summarizeAccuracy,
  );
  printTable(splits, summarizeHighlighting);
  console.log(`Time for each document: ${formatDurations(results.map(({ durationMs }) => durationMs))}`);
}
