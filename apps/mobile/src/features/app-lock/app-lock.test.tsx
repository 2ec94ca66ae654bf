import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeStorageProvider } from '../../../test/fake-storage';
import { advanceTimers, renderApp, tapControl } from '../../../test/render-app';

async function setAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTimers(0);
}

async function leaveApp(milliseconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + milliseconds);
  await setAppState('active');
}

/** Turns the lock on. Later verifications fail unless a test says otherwise. */
async function enableAppLock(storageProvider = createFakeStorageProvider()) {
  const { adapters } = await renderApp({ url: '/settings/security', adapters: { storageProvider } });
  await tapControl('App lock', 'switch');
  adapters.deviceSecurity.verifyUser.mockResolvedValue('failed');
  return adapters.deviceSecurity;
}

describe('app lock', () => {
  it('hides the app-switcher preview', async () => {
    const deviceSecurity = await enableAppLock();

    expect(deviceSecurity.setPreviewHidden).toHaveBeenLastCalledWith(true);
  });

  it.each(['failed', 'unavailable'])('stays off when verification is %s', async (result) => {
    const { adapters } = await renderApp({ url: '/settings/security' });
    adapters.deviceSecurity.verifyUser.mockResolvedValue(result);

    await tapControl('App lock', 'switch');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('locks the app at its next start', async () => {
    const storageProvider = createFakeStorageProvider();
    const deviceSecurity = await enableAppLock(storageProvider);
    screen.unmount();

    await renderApp({ url: '/settings', adapters: { deviceSecurity, storageProvider } });

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it.each([60_000, -1000])(
    'hides the contents when the clock moved by %d ms in the background',
    async (milliseconds) => {
      await enableAppLock();

      await leaveApp(milliseconds);

      expect(screen.queryByText('App lock')).toBeNull();
    },
  );

  it('stays unlocked after less than a minute in the background', async () => {
    await enableAppLock();

    await leaveApp(59_000);

    expect(screen.getByText('App lock')).toBeOnTheScreen();
  });

  it('is not unlocked by a short visit to the background', async () => {
    await enableAppLock();
    await leaveApp(60_000);

    await leaveApp(1000);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('unlocks after verification', async () => {
    const deviceSecurity = await enableAppLock();
    await leaveApp(60_000);
    deviceSecurity.verifyUser.mockResolvedValue('verified');
    await screen.findByRole('button', { name: 'Unlock', busy: false });

    await tapControl('Unlock');

    expect(await screen.findByText('App lock')).toBeOnTheScreen();
  });
});
