import type { ProfileUpdate } from '@expense-tracker/domain';

import type { Account } from '../../sync/account';
import { requireSync } from '../../sync/require-sync';

/** Changes the profile on the server, which needs a connection, then pulls the result into the replica. */
export async function saveProfile({ api, syncClient }: Account, update: ProfileUpdate): Promise<void> {
  await api.requestJson('PATCH', '/profile', update);
  await requireSync(syncClient);
}
