import { getCalendarDate, type Passkey } from '@expense-tracker/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters';
import {
  ConfirmSheet,
  IconButton,
  IconTile,
  ListRow,
  Row,
  SettingsRow,
  SettingsSection,
  Skeleton,
  SPACING,
  useFormatters,
  useSheet,
} from '../../ui';
import { usePasskeyRegistration, usePasskeyRemoval, usePasskeys } from './passkey-requests';

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const { formatDate } = useFormatters();
  const confirmation = useSheet();
  const removal = usePasskeyRemoval(id);
  const date = formatDate(getCalendarDate(new Date(lastUsedAt ?? createdAt)));
  return (
    <>
      <ListRow
        title={name}
        subtitle={lastUsedAt === null ? `Added ${date}` : `Last used ${date}`}
        leading={<IconTile icon={KeyRound} />}
        trailing={
          <IconButton
            icon={Trash}
            label={`Remove ${name}`}
            isDisabled={removal.isPending}
            onPress={confirmation.openSheet}
          />
        }
      />
      <ConfirmSheet
        title="Remove this passkey?"
        message={`The passkey from ${name} will stop working. You can always sign in with your email.`}
        confirmLabel="Remove passkey"
        onConfirm={() => removal.mutate()}
        {...confirmation.control}
      />
    </>
  );
}

function LoadingRow(): ReactNode {
  return (
    <Row accessible role="progressbar" aria-label="Loading passkeys" gap="gap" style={{ padding: SPACING.gap }}>
      <Skeleton width={40} height={40} borderRadius={13} />
      <Skeleton width={140} height={16} />
    </Row>
  );
}

export function PasskeySection(): ReactNode {
  const isSupported = useDeviceAdapters().passkeyAuthenticator.isSupported();
  const { data, isPending, isError, isFetching, refetch } = usePasskeys();
  const registration = usePasskeyRegistration();
  const footnote = isSupported
    ? 'A passkey signs you in with your face, fingerprint or passcode, without an emailed code.'
    : "This device can't create passkeys.";
  return (
    <SettingsSection title="Passkeys" footnote={footnote}>
      {isPending && <LoadingRow />}
      {isError && (
        <SettingsRow
          kind="action"
          icon={RefreshCw}
          title="Couldn't load passkeys"
          value="Retry"
          isLoading={isFetching}
          onPress={() => void refetch()}
        />
      )}
      {data?.passkeys.length === 0 && <ListRow title="No passkeys yet" titleColor="textSecondary" />}
      {data?.passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
      {isSupported && (
        <SettingsRow
          kind="action"
          icon={Plus}
          title="Add a passkey"
          isLoading={registration.isPending}
          onPress={() => registration.mutate()}
        />
      )}
    </SettingsSection>
  );
}
