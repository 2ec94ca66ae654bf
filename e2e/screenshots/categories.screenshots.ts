import { it } from 'vitest';

import { findControl, findInput, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('categories');

async function openCategories(page) {
  await tapControl(page, 'Settings');
  await tapControl(page, /^Categories & Tags/);
}

it('captures the categories', async () => {
  const { page } = await openAppWithDemoData(backend);
  await openCategories(page);
  await captureState(page, 'list');
  await tapControl(page, 'New category');
  await findInput(page, 'Name').fill('dining');
  await tapControl(page, 'Save');
  await captureState(page, 'duplicate-name');
  await findInput(page, 'Name').fill('Pets');
  await findControl(page, 'Close sheet').click({ position: { x: 20, y: 20 } });
  await captureState(page, 'unsaved-changes', 'Leave without saving?');
  await tapControl(page, 'Keep editing');
  await tapControl(page, 'Save');

  await tapControl(page, /^Dining/);
  await captureState(page, 'edit');
  await tapControl(page, 'Delete');
  await captureState(page, 'delete');
  await tapControl(page, 'Move to: Other');
  await captureState(page, 'reassign');
});

it('captures the tags', async () => {
  const { page } = await openAppAsUser(backend);
  await openCategories(page);
  await tapControl(page, 'Tags', 'radio');
  await tapControl(page, /^Business/);
  await captureState(page, 'rename-tag');
  await tapControl(page, 'Delete');
  await captureState(page, 'delete-tag');
  await tapControl(page, 'Delete tag');
  await captureState(page, 'no-tags');
});
