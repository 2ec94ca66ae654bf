import { type ExtractionContext, getCalendarDate } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';
import type { DeviceSettings } from '../../http/device-settings';
import { listCategories } from '../categories/category-repository';
import { getProfile } from '../profile/profile-repository';
import { listKnownMerchants } from '../transactions/transaction-queries';

/** `submittedAt` fixes today, so that "yesterday" keeps its meaning when a message is retried on a later day. */
export async function loadExtractionContext(
  scope: UserScope,
  { timeZone, locale }: DeviceSettings,
  submittedAt: Date,
): Promise<ExtractionContext> {
  const { homeCurrency, businessName } = await getProfile(scope);
  return {
    today: getCalendarDate(submittedAt, timeZone),
    timeZone,
    locale,
    homeCurrency,
    businessName,
    categories: await listCategories(scope),
    merchants: await listKnownMerchants(scope),
  };
}
