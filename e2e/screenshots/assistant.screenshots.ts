import { it } from 'vitest';

import { findControl, openAppAsUser, tapControl } from '../support/actions';
import { askQuestion, sendQuestion } from '../support/assistant-actions';
import { startBackend } from '../support/backend';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('assistant');

const QUESTIONS_BY_STATE = {
  total: 'What did I spend on food last month?',
  comparison: 'Compare this month with last month',
  breakdown: 'Where did my money go last month?',
  ranking: 'Top 3 merchants last month, excluding housing',
  series: 'Groceries by month for the last 6 full months',
  largest: 'What were my biggest travel expenses?',
  budget: 'Am I within my budget?',
  'savings-rate': 'What was my savings rate last month?',
  'no-data': 'How many purchases over 5000 did I make on weekends?',
  'nothing-matched': 'How much did I spend on pizza last month?',
  clarification: 'What did I put on my Visa?',
  refusal: 'Should I invest in index funds?',
};

it('captures each kind of reply', { timeout: 300_000 }, async () => {
  const { page } = await openAppWithDemoData(backend);
  await tapControl(page, 'Assistant', 'tab');
  await page.getByText('What would you like to know?').waitFor();
  await captureState(page, 'suggestions');
  for (const [state, question] of Object.entries(QUESTIONS_BY_STATE)) {
    await askQuestion(page, question);
    await captureState(page, state);
  }
  await page.reload();
  await page.getByText(QUESTIONS_BY_STATE.refusal).waitFor();
  await captureState(page, 'stored-thread');
  await tapControl(page, 'Clear conversation');
  await captureState(page, 'clear-confirmation');
});

it('captures a question that gets no reply', async () => {
  const { page } = await openAppAsUser(backend);
  await tapControl(page, 'Assistant', 'tab');
  const heldRequest = new Promise((resolve) => page.route('**/ask', resolve));
  await sendQuestion(page, 'What did I spend last week?');
  await captureState(page, 'waiting');
  await (await heldRequest).abort();
  await findControl(page, 'Retry').waitFor();
  await captureState(page, 'failed');
  await page.context().setOffline(true);
  await page.getByText('Needs connection').waitFor();
  await captureState(page, 'offline');
});

it('captures the free plan', async () => {
  const { page } = await openAppAsUser(backend, { seedData: (user) => user.expireTrial() });
  await tapControl(page, 'Assistant', 'tab');
  await captureState(page, 'locked');
});
