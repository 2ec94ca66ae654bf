import type { Draft } from '@expense-tracker/domain';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';

import { Button, ScreenIntro, TextField } from '../../../ui';
import type { ExtractionRetry } from '../../drafts/use-extraction-retry';
import { FailureScreen } from './failure-screen';

export function PasswordQuestion({ draft, retry }: { draft: Draft; retry: ExtractionRetry }): ReactNode {
  const [password, setPassword] = useState('');
  const isPasswordRejected =
    draft.errorCode === 'wrong_password' && retry.isSuccess && retry.variables.password === password;

  function submitPassword(): void {
    if (password !== '' && !retry.isPending) {
      retry.mutate({ password });
    }
  }

  const footer = (
    <Button
      icon={LockOpen}
      label="Unlock"
      isDisabled={password === ''}
      isLoading={retry.isPending}
      onPress={submitPassword}
    />
  );
  return (
    <FailureScreen draft={draft} footer={footer}>
      <ScreenIntro
        title="This PDF is protected"
        message="Enter its password. It's used once to read the file and is never stored."
      />
      <TextField
        autoFocus
        secureTextEntry
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        error={isPasswordRejected ? "That password doesn't open this PDF" : undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </FailureScreen>
  );
}
