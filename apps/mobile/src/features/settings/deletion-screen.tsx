import { accountDeletionSchema, DELETION_CONFIRMATION } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '../../api/network-error';
import { useDeviceAdapters } from '../../device/device-adapters';
import {
  Banner,
  Button,
  playWarningHaptic,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenIntro,
  SettingsRow,
  showToast,
  TextField,
} from '../../ui';
import { OfflineBanner } from '../account/offline-banner';
import { useAccount, useIsOffline, useReplicaView } from '../account/use-account';
import { useSessionManager } from '../account/use-session';
import { useCsvExport } from '../export/use-csv-export';

export function DeletionScreen(): ReactNode {
  const { billing } = useDeviceAdapters();
  const { clearSession } = useSessionManager();
  const { api, syncClient } = useAccount();
  const { exportCsv, isExporting } = useCsvExport();
  const { isPaymentPastDue, proUntil } = useReplicaView().profile;
  const hasSubscription = proUntil !== null || isPaymentPastDue;
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState('');

  const deletion = useMutation({
    async mutationFn() {
      playWarningHaptic();
      await api.requestJson('POST', '/delete-account', { confirmation });
      await clearSession();
      showToast('success', 'Your account and data were deleted');
    },
    // If only the response was lost, this sync learns of the deletion and clears the device.
    onError: () => void syncClient.runSync(),
  });

  const footer = (
    <>
      <OfflineBanner />
      {deletion.isError && !isOffline && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(deletion.error)} />
      )}
      <Button
        variant="danger"
        label={deletion.isPending ? 'Deleting…' : 'Delete everything'}
        isDisabled={isOffline || !accountDeletionSchema.isValidSync({ confirmation })}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenIntro
        title="Delete everything?"
        message="Your account, transactions, receipts, budgets and passkeys will be erased from our servers and your devices. We keep no copy, so this can't be undone."
      />
      {hasSubscription && (
        <Banner
          icon={CreditCard}
          tone="warning"
          message="This doesn't cancel Pro, and billing continues. Only the store can cancel it: open your subscriptions."
          onPress={() => void billing.openSubscriptionSettings()}
        />
      )}
      <RowGroup>
        <SettingsRow
          kind="action"
          icon={Share}
          title="Export my transactions first"
          isLoading={isExporting}
          onPress={() => exportCsv({})}
        />
      </RowGroup>
      <TextField
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        readOnly={deletion.isPending}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
