import * as Passkeys from 'react-native-passkeys';

// The library takes the type of `challenge` from a package that it does not install.
export type PasskeyCreationOptions = Omit<Parameters<typeof Passkeys.create>[0], 'challenge'> & { challenge: string };
export type PasskeyRequestOptions = Omit<Parameters<typeof Passkeys.get>[0], 'challenge'> & { challenge: string };

/** Runs the system's passkey prompts. Each resolves to WebAuthn's JSON response, or to null when none was chosen. */
export type PasskeyAuthenticator = {
  isSupported: () => boolean;
  createCredential: (options: PasskeyCreationOptions) => Promise<object | null>;
  getCredential: (options: PasskeyRequestOptions) => Promise<object | null>;
};

// The library identifies a cancellation by its code on iOS, and by its message on Android.
const IOS_CANCELLATION_CODE = 'ERR_USER_CANCELLED';
const ANDROID_CANCELLATION_PATTERN = /UserCancelled|NoCredentials/;

async function awaitPrompt(prompt: Promise<object | null>): Promise<object | null> {
  try {
    return await prompt;
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    if (code === IOS_CANCELLATION_CODE || ANDROID_CANCELLATION_PATTERN.test(message)) {
      return null;
    }
    throw error;
  }
}

export const nativePasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: Passkeys.isSupported,
  createCredential: (options) => awaitPrompt(Passkeys.create(options)),
  getCredential: (options) => awaitPrompt(Passkeys.get(options)),
};
