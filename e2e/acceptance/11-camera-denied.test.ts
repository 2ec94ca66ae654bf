import { it } from 'vitest';

import { expectText, openAddOption, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

it('acceptance check 11: a denied camera shows an explanation with the gallery option', async () => {
  const { page } = await openAppAsUser(backend);
  await openAddOption(page, 'Scan receipt');

  await tapControl(page, 'Continue');

  await expectText(page, 'Camera access is off');
  await expectText(page, 'button "Open Settings"');
  await expectText(page, 'button "Choose from gallery"');
});
