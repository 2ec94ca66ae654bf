// Measures accuracy on every .jsonl labels file of a directory.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Evaluator, Label } from './data-set';
import { amountEvaluator } from './evaluators/amounts';
import { invoiceEvaluator } from './evaluators/invoices';
import { questionEvaluator } from './evaluators/questions';
import { receiptEvaluator } from './evaluators/receipts';
import { sentenceEvaluator } from './evaluators/sentences';
import { speechEvaluator } from './evaluators/speech';
import { statementEvaluator } from './evaluators/statements';

const EVALUATORS: Evaluator[] = [
  statementEvaluator,
  amountEvaluator,
  invoiceEvaluator,
  questionEvaluator,
  receiptEvaluator,
  sentenceEvaluator,
  speechEvaluator,
];

async function evaluateLabelsFile(directory: string, fileName: string): Promise<void> {
  const filePath = path.join(directory, fileName);
  const lines = (await readFile(filePath, 'utf8')).split('\n').filter((line) => line.trim() !== '');
  const labels = lines.map((line) => JSON.parse(line) as Label);
  const evaluator = EVALUATORS.find(({ acceptsLabel }) => acceptsLabel(labels[0] ?? {}));
  if (!evaluator) {
    console.error(`No evaluator accepts the first label of ${filePath}`);
    process.exitCode = 1;
    return;
  }
  console.log(`${filePath}: ${labels.length} labels`);
  await evaluator.evaluateDataSet({ directory, fileName, labels });
}

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
  throw new Error('Usage: npm run evaluate -- <directory>');
}
// npm runs scripts in the package's directory and passes the caller's in INIT_CWD.
const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument);
const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.jsonl'));
if (fileNames.length === 0) {
  throw new Error(`directory must contain a .jsonl labels file, received ${directory}`);
}
for (const fileName of fileNames) {
  await evaluateLabelsFile(directory, fileName);
}
