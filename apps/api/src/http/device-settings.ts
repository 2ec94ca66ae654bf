import { ApiError } from '@expense-tracker/domain';
import type { FastifyRequest } from 'fastify';
import { Info } from 'luxon';

export type DeviceSettings = { timeZone: string; locale: string };

// The language, script and region of the first tag: "de-CH" in "de-CH,de;q=0.9".
const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?\b/i;

/** Returns `X-Time-Zone`, or undefined when it is missing or unknown. */
export function findTimeZone({ headers }: FastifyRequest): string | undefined {
  const timeZone = headers['x-time-zone'];
  return typeof timeZone === 'string' && Info.normalizeZone(timeZone).isValid ? timeZone : undefined;
}

/** Reads `X-Time-Zone` and `Accept-Language`. Without them, UTC and en-US apply. */
export function getDeviceSettings({ headers }: FastifyRequest): DeviceSettings {
  const timeZone = String(headers['x-time-zone'] ?? 'UTC');
  if (!Info.normalizeZone(timeZone).isValid) {
    throw new ApiError('invalid_request', `X-Time-Zone must be an IANA time zone, received "${timeZone}"`);
  }
  const locale = LOCALE_PATTERN.exec(headers['accept-language'] ?? '')?.[0] ?? 'en-US';
  return { timeZone, locale };
}
