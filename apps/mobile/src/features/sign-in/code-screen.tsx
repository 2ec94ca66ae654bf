import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@expense-tracker/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, FieldError, Screen, ScreenHeader, ScreenIntro, showToast } from '../../ui';
import { CodeInput } from './code-input';
import { getSignInErrorMessage, useCodeRequest, useCodeVerification } from './sign-in-requests';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function changeCode(newCode: string): void {
    if (newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate({ email, code: newCode });
    }
  }

  function handleCodeSent(): void {
    restartCountdown();
    showToast('success', 'A new code is on its way');
  }

  function resendCode(): void {
    changeCode('');
    codeRequest.mutate({ email }, { onSuccess: handleCodeSent });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate({ email, code })}
        />
      }
    >
      <ScreenIntro
        title="Check your inbox"
        message={`Enter the code we sent to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
      <FieldError message={getSignInErrorMessage(verification.error ?? codeRequest.error)} />
      <Button
        variant="plain"
        isCompact
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        isDisabled={remainingSeconds > 0}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
