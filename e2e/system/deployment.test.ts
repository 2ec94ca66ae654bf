import { describe, expect, it } from 'vitest';

import { createDeployment } from '../support/deployment';
import { buildCreateMutation, createHttpUser, readSample } from '../support/http-user';

const RECEIPT = await readSample('receipt-cafe-linden.jpg');

const deployment = await createDeployment();
const modelServices = await Promise.all([
  deployment.startServer('modelService'),
  deployment.startServer('modelService'),
]);

function startPair(kind) {
  const settings = modelServices.map(({ url }) => ({ MODEL_SERVICE_URL: url, EXTRACTION_CONCURRENCY: '1' }));
  return Promise.all(settings.map((serverSettings) => deployment.startServer(kind, serverSettings)));
}

// These four processes migrate the empty database concurrently.
const [apis, workers] = await Promise.all([startPair('api'), startPair('worker')]);
const servers = [...apis, ...workers, ...modelServices];

describe('two APIs, two workers and two model services', () => {
  it('pass their health checks', async () => {
    const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 200]);
  });

  it('turn a scanned receipt into a converted transaction', async () => {
    const user = await createHttpUser(deployment, apis);
    const [draft] = await user.extractDrafts('/extract', RECEIPT);

    await user.pushMutation(buildCreateMutation({ ...draft.fields, date: '2026-03-02', draftId: draft.id }));

    await expect
      .poll(user.listTransactions)
      .toMatchObject([{ source: 'receipt', amount: '23.80', currency: 'EUR', amountHome: '25.87' }]);
  });

  it('serve an attachment from either API', async () => {
    const user = await createHttpUser(deployment, apis);
    const [{ attachmentId }] = await user.extractDrafts('/extract', await readSample('invoice-hosting.pdf'));

    const responses = await Promise.all(apis.map(() => user.sendRequest('HEAD', `/attachments/${attachmentId}`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('extract two scans at the same time', async () => {
    const user = await createHttpUser(deployment, apis);
    modelServices.forEach((modelService) => modelService.sendSignal('SIGSTOP'));
    const batches = Promise.all([user.extractDrafts('/extract', RECEIPT), user.extractDrafts('/extract', RECEIPT)]);

    await deployment.waitForRunningExtractions(2);
    modelServices.forEach((modelService) => modelService.sendSignal('SIGCONT'));

    expect(await batches).toMatchObject([[{ status: 'ready' }], [{ status: 'ready' }]]);
  });

  it('log no private data', async () => {
    const user = await createHttpUser(deployment, apis);
    await user.extractDrafts('/extract', { text: 'Paid 7,431.19 at Zanzibar Books' });
    await user.extractDrafts('/extract', { text: 'Zanzibar' });
    await user.extractDrafts('/import-csv', Buffer.from('Date,Payee,Amount\n2026-03-02,"Zanzibar,-987654.32'));
    await user.pushMutation(buildCreateMutation({ merchant: 'Zanzibar', note: 'Zanzibar', amount: '987654.32' }));
    await user.pushMutation(buildCreateMutation({ amount: 'Zanzibar' }));
    await user.requestJson('POST', '/ask', { question: 'How much did I spend at Zanzibar?' });
    await user.requestJson('GET', '/sync/pull?cursor=Zanzibar');
    await user.requestJson('GET', '/Zanzibar');

    const log = servers.map((server) => server.log).join('');

    const { SIGNING_KEY, MODEL_SERVICE_TOKEN } = deployment.settings;
    const secrets = [user.token, SIGNING_KEY, MODEL_SERVICE_TOKEN];
    const privateValues = [user.email, 'Zanzibar', 'Linden', '7,431.19', '987654.32', ...secrets];
    expect(log).toContain('Extraction failed');
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });

  it('exit with code 0 on SIGTERM', async () => {
    const exitCodes = await Promise.all(servers.map((server) => server.stopProcess('SIGTERM')));

    expect(exitCodes).toEqual([0, 0, 0, 0, 0, 0]);
  });
});
