import { findInput, tapControl } from './actions';

export async function sendQuestion(page, question) {
  await findInput(page, 'Question').fill(question);
  await tapControl(page, 'Send');
}

/** Sends `question` and waits until its reply is shown. */
export async function askQuestion(page, question) {
  const isReply = (response) => response.url().endsWith('/ask') && response.request().method() === 'POST';
  await Promise.all([page.waitForResponse(isReply), sendQuestion(page, question)]);
  await page.getByLabel('Working out the answer').waitFor({ state: 'hidden' });
}
