import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';

import { DeviceAdaptersContext } from '../src/device/device-adapters';
import { getDeviceSettings } from '../src/device/device-settings';
import { SessionManagerContext } from '../src/features/account/use-session';
import { createSessionManager } from '../src/sync/session-manager';
import { buildProfile, buildPullResponse, TEST_RATE_SNAPSHOT, TODAY } from './build-pull-response';
import { createFakeAdapters } from './fake-adapters';
import { createFakeFetch, holdRequest } from './fake-api';

/**
 * Renders the whole app at `url`, with the real sync client and a scripted API. `data` overrides parts of the pull
 * response. Pushes stay in flight unless `routes` answers them, so that `listMutations` shows what a screen has queued.
 */
export async function renderApp({
  url = '/',
  data = {},
  routes = {},
  adapters: adapterOverrides = {},
  locale = 'en-US',
  isSignedIn = true,
} = {}) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
  getLocales.mockReturnValue([{ languageTag: locale, currencyCode: 'EUR' }]);
  const fetch = createFakeFetch({
    'GET /sync/pull': ({ query }) => buildPullResponse({ resetReason: query.cursor ? null : 'firstSync', ...data }),
    'POST /sync/push': holdRequest,
    'GET /rates/latest': () => TEST_RATE_SNAPSHOT,
    'GET /batches': () => ({ batches: [] }),
    ...routes,
  });
  const adapters = { ...createFakeAdapters(fetch), ...adapterOverrides };
  const sessionManager = createSessionManager({
    ...adapters,
    apiUrl: 'https://api.example.com',
    fetch,
    generateId: () => crypto.randomUUID(),
    getDeviceSettings,
  });
  const getAccount = () => sessionManager.state.getState().account;
  if (isSignedIn) {
    await sessionManager.startSession({ token: 'token', profile: buildProfile(data.profile) });
    await getAccount().syncClient.runSync();
  }

  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DeviceAdaptersContext value={adapters}>
        <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>
      </DeviceAdaptersContext>
    ),
  });
  await advanceTimers(0);

  return {
    adapters,
    getAccount,
    listMutations: () =>
      getAccount()
        .syncClient.state.getState()
        .view.queueEntries.map(({ mutation }) => mutation),
  };
}

/** Advances the fake timers, and renders the updates that result. */
export function advanceTimers(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function tapControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(0);
}

export async function fillInput(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await advanceTimers(0);
}
