export const MAX_PASSKEYS_PER_USER = 20;
export const MAX_PASSKEY_NAME_LENGTH = 60;

/** `name` is that of the device which created the passkey. Dates are ISO 8601 instants. */
export type Passkey = { id: string; name: string; createdAt: string; lastUsedAt: string | null };
