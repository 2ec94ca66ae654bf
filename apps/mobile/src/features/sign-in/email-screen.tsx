import { SIGN_IN_CODE_LENGTH, signInRequestSchema } from '@expense-tracker/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button, Screen, ScreenHeader, ScreenIntro, TextField } from '../../ui';
import { useSessionManager } from '../account/use-session';
import { getSignInErrorMessage, useCodeRequest } from './sign-in-requests';

export function EmailScreen(): ReactNode {
  const { expiredEmail } = useSessionManager().state.getState();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(signInRequestSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const requestCode = handleSubmit(({ email }) => {
    codeRequest.mutate(
      { email },
      { onSuccess: () => router.navigate({ pathname: '/sign-in-code', params: { email } }) },
    );
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={() => void requestCode()} />}
    >
      <ScreenIntro
        title="What's your email?"
        message={`We'll send you a ${SIGN_IN_CODE_LENGTH}-digit code. There's no password to remember.`}
      />
      <TextField
        label="Email"
        placeholder="you@example.com"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={codeRequest.isPending ? undefined : () => void requestCode()}
        error={fieldState.error?.message ?? getSignInErrorMessage(codeRequest.error)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
      />
    </Screen>
  );
}
