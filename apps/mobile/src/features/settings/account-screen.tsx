import { useMutation } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/network-error';
import {
  Card,
  Column,
  ConfirmSheet,
  IconTile,
  Row,
  Screen,
  ScreenHeader,
  SettingsRow,
  SettingsSection,
  showToast,
  Text,
  useSheet,
} from '../../ui';
import { SignOutSheet } from '../account/sign-out-sheet';
import { useAccount, useReplicaView } from '../account/use-account';
import { BusinessNameSheet } from './business-name-sheet';

function OtherDevicesRow(): ReactNode {
  const { api } = useAccount();
  const confirmation = useSheet();
  const signOut = useMutation({
    mutationFn: () => api.requestJson('POST', '/auth/sign-out-others'),
    onSuccess: () => showToast('success', 'Your other devices were signed out'),
    onError: (error) => showToast('error', getErrorMessage(error)),
  });
  return (
    <>
      <SettingsRow
        kind="action"
        icon={MonitorSmartphone}
        title="Sign out other devices"
        isLoading={signOut.isPending}
        onPress={confirmation.openSheet}
      />
      <ConfirmSheet
        title="Sign out other devices?"
        message="They'll need to sign in again when they next connect. If one was lost, remove its passkey too."
        confirmLabel="Sign them out"
        onConfirm={() => signOut.mutate()}
        {...confirmation.control}
      />
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { email, businessName } = useReplicaView().profile;
  const nameSheet = useSheet();
  const signOutSheet = useSheet();
  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <Card accessible>
        <Row gap="gap">
          <IconTile icon={Mail} size={48} />
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              Signed in as
            </Text>
            <Text variant="heading">{email}</Text>
          </Column>
        </Row>
      </Card>
      <SettingsSection footnote="Optional. Invoices issued under this name are read as income, not as expenses.">
        <SettingsRow
          icon={Briefcase}
          title="Business name"
          value={businessName || 'Not set'}
          onPress={nameSheet.openSheet}
        />
      </SettingsSection>
      <SettingsSection>
        <OtherDevicesRow />
        <SettingsRow kind="action" icon={LogOut} title="Sign out" onPress={signOutSheet.openSheet} />
      </SettingsSection>
      <BusinessNameSheet {...nameSheet.control} />
      <SignOutSheet {...signOutSheet.control} />
    </Screen>
  );
}
