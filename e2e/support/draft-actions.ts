import { chooseFiles, findControl, findInput, getSamplePath, openAddOption, tapControl } from './actions';

/** Options for `openApp`: the microphone plays "Paid 80 dollars for groceries at a supermarket" once. */
export const MICROPHONE_OPTIONS = {
  permissions: ['microphone'],
  browserArguments: [
    // Without it, Chromium's headless shell refuses to open a microphone.
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${getSamplePath('voice-groceries.wav')}%noloop`,
  ],
};

export async function importPdf(page, file) {
  await openAddOption(page, 'Import PDF');
  await chooseFiles(page, 'Choose a PDF', file);
}

export async function importCsv(page, file) {
  await page.goto('/import?kind=csv');
  await chooseFiles(page, 'Choose a CSV file', file);
}

export function buildCsvFile(lines) {
  return { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function sendMessage(page, text) {
  await findInput(page, 'Message').fill(text);
  await tapControl(page, 'Send');
}

/** Presses the record button until the timer shows `minSeconds`, from 1 to 9. `page.mouse.up()` releases it. */
export async function holdRecordButton(page, minSeconds) {
  await findControl(page, 'Record').hover();
  await page.mouse.down();
  await page
    .getByRole('timer')
    .filter({ hasNotText: new RegExp(`0:0[0-${minSeconds - 1}]`) })
    .waitFor();
}

export async function recordSentence(page, minSeconds = 1) {
  await openAddOption(page, 'Voice');
  await holdRecordButton(page, minSeconds);
  await page.mouse.up();
}
