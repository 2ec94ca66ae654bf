import { ApiError, buildTextReply } from '@expense-tracker/domain';
import { buildTransaction } from '@expense-tracker/domain/test';
import { act, screen } from '@testing-library/react-native';

import { buildProfile, TEST_IDS, TODAY } from '../../../test/build-pull-response';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

const REPLY = {
  ...buildTextReply('answer', 'You spent $120.00 in February 2027.', ['By merchant']),
  id: 'reply-id',
  role: 'assistant',
  figure: '$120.00',
  filter: { from: '2027-02-01', to: '2027-02-28', type: 'expense', excludedCategoryIds: [TEST_IDS.housing] },
  transactionCount: 1,
};
const STORED_MESSAGES = [{ id: 'question-id', role: 'user', text: 'Stored question' }, REPLY];

function renderAssistant({ messages = [], routes = {}, data = {} } = {}) {
  return renderApp({
    url: '/assistant',
    data,
    routes: { 'GET /assistant/messages': () => ({ messages }), 'POST /ask': () => REPLY, ...routes },
  });
}

async function askQuestion(question) {
  await screen.findByText('What would you like to know?');
  await fillInput('Question', question);
  await tapControl('Send');
}

describe('Assistant', () => {
  it('shows the disclaimer', async () => {
    await renderAssistant();

    expect(await screen.findByText('Informational only, not financial advice')).toBeOnTheScreen();
  });

  it('shows the answer to a typed question', async () => {
    await renderAssistant();

    await askQuestion('What did I spend?');

    expect(await screen.findByText('You spent $120.00 in February 2027.')).toBeOnTheScreen();
  });

  it.each(['February', 'Expenses', 'Not Housing'])('shows the condition %s of a stored answer', async (label) => {
    await renderAssistant({ messages: STORED_MESSAGES });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('opens only the transactions behind the figure', async () => {
    const transactions = [
      buildTransaction({ merchant: 'Shop included', categoryId: 'dining', date: '2027-02-03' }),
      buildTransaction({ merchant: 'Shop excluded', categoryId: 'housing', date: '2027-02-03' }),
    ];
    await renderAssistant({ messages: STORED_MESSAGES, data: { transactions } });

    await tapControl('See the transaction');

    expect(await screen.findByText(/^Shop /)).toHaveTextContent('Shop included');
  });

  it('does not ask until the queued writes are pushed', async () => {
    const handleQuestion = jest.fn(() => REPLY);
    const { getAccount } = await renderAssistant({ routes: { 'POST /ask': handleQuestion } });
    const payload = buildTransaction({ date: TODAY });
    act(() => getAccount().syncClient.enqueueMutations({ type: 'createTransaction', payload }));

    await askQuestion('What did I spend?');
    await screen.findByLabelText('Working out the answer');

    expect(handleQuestion).not.toHaveBeenCalled();
  });

  it('asks a failed question again on Retry', async () => {
    const handleQuestion = jest.fn(() => REPLY).mockReturnValueOnce(new ApiError('unavailable', 'Not available'));
    await renderAssistant({ routes: { 'POST /ask': handleQuestion } });
    await askQuestion('What did I spend?');

    await tapControl('Retry');

    expect(await screen.findByText('You spent $120.00 in February 2027.')).toBeOnTheScreen();
  });

  it('returns to the suggestions after the conversation is cleared', async () => {
    await renderAssistant({ messages: STORED_MESSAGES, routes: { 'DELETE /assistant/messages': () => undefined } });

    await tapControl('Clear conversation');
    await tapControl('Clear');

    expect(await screen.findByText('What would you like to know?')).toBeOnTheScreen();
  });

  it('is locked on the free plan', async () => {
    await renderAssistant({ data: { profile: buildProfile({ trialEndsAt: '2020-01-01T00:00:00.000Z' }) } });

    expect(await screen.findByRole('button', { name: 'See Pro plans' })).toBeOnTheScreen();
  });
});
