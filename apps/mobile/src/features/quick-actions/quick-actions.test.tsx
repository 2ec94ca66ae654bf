import { buildTransaction } from '@expense-tracker/domain/test';
import { act, screen } from '@testing-library/react-native';

import { createFakeStorageProvider } from '../../../test/fake-storage';
import { advanceTimers, fillInput, renderApp, tapControl } from '../../../test/render-app';
import { getIosLaunchAction } from '../../device/launch-action';

jest.mock('../../device/launch-action');
jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  initial: undefined,
  setItems: jest.fn(async () => {}),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const quickActions = jest.requireMock('expo-quick-actions');

afterEach(() => {
  quickActions.initial = undefined;
  getIosLaunchAction.mockReset();
});

async function chooseAction(id) {
  const [listener] = quickActions.addListener.mock.lastCall;
  act(() => listener({ id }));
  await advanceTimers(0);
}

function launchWithAction(id, options?) {
  quickActions.initial = { id };
  return renderApp(options);
}

function queryKeypad() {
  return screen.queryByLabelText('Decimal separator', { includeHiddenElements: true });
}

async function launchLockedApp() {
  const storageProvider = createFakeStorageProvider();
  const { adapters } = await renderApp({ url: '/settings/security', adapters: { storageProvider } });
  await tapControl('App lock', 'switch');
  screen.unmount();
  const { deviceSecurity } = adapters;
  deviceSecurity.verifyUser.mockResolvedValueOnce('failed');
  await launchWithAction('manual', { adapters: { deviceSecurity, storageProvider } });
}

describe('quick actions', () => {
  it('are registered after sign-in', async () => {
    await renderApp();

    expect(quickActions.setItems.mock.lastCall[0]).toMatchObject([
      { title: 'Scan receipt' },
      { title: 'Manual entry' },
    ]);
  });

  it('open manual entry at launch', async () => {
    await launchWithAction('manual');

    expect(queryKeypad()).not.toBeNull();
  });

  it('open manual entry at an iOS launch that the library does not report', async () => {
    getIosLaunchAction.mockReturnValue({ id: 'manual' });

    await renderApp();

    expect(queryKeypad()).not.toBeNull();
  });

  it('leave Home under the opened screen', async () => {
    await launchWithAction('manual');

    await tapControl('Close');

    expect(screen.getByText('Net this month')).toBeOnTheScreen();
  });

  it('show a free user that Scan is part of Pro', async () => {
    await renderApp({ data: { profile: { trialEndsAt: '2027-01-01T00:00:00.000Z' } } });

    await chooseAction('scan');

    expect(screen.getByText('This is part of Pro')).toBeOnTheScreen();
  });

  it('open Welcome when signed out', async () => {
    await launchWithAction('manual', { isSignedIn: false });

    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  });

  it('open no screen under the lock screen', async () => {
    await launchLockedApp();

    expect(queryKeypad()).toBeNull();
  });

  it('continue after unlocking', async () => {
    await launchLockedApp();

    await tapControl('Unlock');

    expect(queryKeypad()).not.toBeNull();
  });

  it('do not repeat at the next sign-in', async () => {
    await launchWithAction('manual');
    screen.unmount();

    await renderApp();

    expect(queryKeypad()).toBeNull();
  });

  it('keep the unsaved changes of an open editor', async () => {
    const transaction = buildTransaction();
    await renderApp({ url: `/entry?editId=${transaction.id}`, data: { transactions: [transaction] } });
    await fillInput('Merchant', 'Kiosk');

    await chooseAction('manual');
    await tapControl('Close');

    expect(screen.getByDisplayValue('Kiosk')).toBeOnTheScreen();
  });
});
