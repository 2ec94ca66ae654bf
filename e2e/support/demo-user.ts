import { DEMO_HOME_CURRENCY } from '@expense-tracker/api/dev/demo/demo-patterns';
import { seedDemoAccount } from '@expense-tracker/api/dev/demo/seed-demo-account';
import { generateEmail } from '@expense-tracker/api/test/test-user';

import { openAppAsUser } from './actions';

/** Signs in to a new account that has the demo history. */
export async function openAppWithDemoData(backend, { email = generateEmail(), ...options } = {}) {
  await seedDemoAccount(backend, email);
  return openAppAsUser(backend, { email, homeCurrency: DEMO_HOME_CURRENCY, ...options });
}
