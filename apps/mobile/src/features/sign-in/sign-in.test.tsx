import { ApiError } from '@expense-tracker/domain';
import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/build-pull-response';
import { failConnection } from '../../../test/fake-api';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

function renderWelcome(routes) {
  return renderApp({
    url: '/welcome',
    isSignedIn: false,
    routes: { 'POST /auth/email/request': jest.fn(), ...routes },
  });
}

async function requestCode(email = 'user@example.com') {
  await tapControl('Continue with email');
  await fillInput('Email', email);
  await tapControl('Send code');
}

describe('email sign-in', () => {
  it('takes a returning user to Home', async () => {
    await renderWelcome({ 'POST /auth/email/verify': () => ({ token: 'token', profile: buildProfile() }) });
    await requestCode();

    await fillInput('Code', '482 913');

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  it('rejects an incomplete address', async () => {
    await renderWelcome();

    await requestCode('user@example');

    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  });

  it('reports an unreachable server', async () => {
    await renderWelcome({ 'POST /auth/email/request': failConnection });

    await requestCode();

    expect(await screen.findByText('Sign-in unavailable, retry')).toBeOnTheScreen();
  });
});

describe('passkey sign-in', () => {
  it.each([
    ['a cancelled prompt', () => ({ challenge: 'abc' }), /No passkey was chosen/],
    ['an unreachable server', failConnection, 'Sign-in unavailable, retry'],
    ['a server without passkeys', () => new ApiError('not_configured', 'No passkeys here'), 'No passkeys here'],
  ])('reports %s', async (_description, handleOptionsRequest, expectedText) => {
    await renderWelcome({ 'POST /auth/passkey/options': handleOptionsRequest });

    await tapControl('Sign in with a passkey');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
