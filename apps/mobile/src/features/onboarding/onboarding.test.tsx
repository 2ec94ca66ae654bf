import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failConnection } from '../../../test/fake-api';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

function renderOnboarding(adapters = {}) {
  const profile = { isOnboarded: false };
  const updateProfile = ({ body }) => Object.assign(profile, body, { isOnboarded: true });
  return renderApp({ data: { profile }, adapters, routes: { 'PATCH /profile': updateProfile } });
}

async function skipBudget() {
  await tapControl('Continue with EUR');
  await tapControl('Skip for now');
}

async function signOut() {
  await tapControl('Sign out');
  await tapControl('Sign out of this phone');
}

describe('onboarding', () => {
  it("saves the budget in the device's currency", async () => {
    const updateProfile = jest.fn();
    await renderApp({ data: { profile: { isOnboarded: false } }, routes: { 'PATCH /profile': updateProfile } });
    await tapControl('Continue with EUR');

    await fillInput('Monthly budget in EUR', '500');
    await tapControl('Set budget');

    expect(updateProfile.mock.lastCall[0].body).toMatchObject({ budget: { monthlyAmount: '500', currency: 'EUR' } });
  });

  it("returns to the currency step on the system's back action", async () => {
    await renderOnboarding();
    await tapControl('Continue with EUR');

    act(() => router.back());

    expect(screen.getByText('Your home currency')).toBeOnTheScreen();
  });

  it('opens Home when the passkey offer is declined', async () => {
    await renderOnboarding();
    await skipBudget();

    await tapControl('Not now');

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  it('skips the passkey offer on a device without passkeys', async () => {
    await renderOnboarding({ passkeyAuthenticator: { isSupported: () => false } });

    await skipBudget();

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await renderOnboarding();

    await signOut();

    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  });
});

describe('a failing first sync', () => {
  it('can be left by signing out', async () => {
    await renderApp({ routes: { 'GET /sync/pull': failConnection } });

    await signOut();

    expect(screen.getByText('Continue with email')).toBeOnTheScreen();
  });
});
