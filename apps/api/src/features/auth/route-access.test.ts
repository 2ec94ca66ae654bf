import { describe, expect, it } from 'vitest';

import { submitPurchase } from '../../../test/test-purchases';
import { collectRoutes } from '../../../test/test-routes';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const routes = collectRoutes();
const testServer = await createTestServer();

function listRoutes(...accessLevels) {
  return routes.filter(({ method, config }) => method !== 'HEAD' && accessLevels.includes(config?.access));
}

async function createFreeUser() {
  const user = await createTestUser(testServer);
  await user.expireTrial();
  return user;
}

it('enumerates the model routes', () => {
  expect(listRoutes('model').map(({ url }) => url)).toEqual(
    expect.arrayContaining(['/extract', '/extract/retry', '/transcribe']),
  );
});

describe.each(listRoutes('model'))('$method $url', ({ method, url, handler }) => {
  it('answers 402 to a free user', async () => {
    const user = await createFreeUser();

    expect(await user.sendRequest(method, url)).toMatchObject({ statusCode: 402 });
  });

  it('does not run its handler for a free user', async () => {
    const user = await createFreeUser();
    handler.mockClear();

    await user.sendRequest(method, url);

    expect(handler).not.toHaveBeenCalled();
  });

  it('runs its handler for a subscriber whose trial has ended', async () => {
    const user = await createFreeUser();
    await submitPurchase(user);
    handler.mockClear();

    await user.sendRequest(method, url);

    expect(handler).toHaveBeenCalledOnce();
  });
});

it('keeps manual tracking for a free user', async () => {
  const user = await createFreeUser();

  expect(await user.createTransaction({ amount: '12.00' })).toMatchObject({ amount: '12.00' });
});
