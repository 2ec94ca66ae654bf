import { getCalendars, getLocales } from 'expo-localization';

export type DeviceSettings = { locale: string; timeZone: string };

export function getDeviceSettings(): DeviceSettings {
  return { locale: getLocales()[0].languageTag, timeZone: getCalendars()[0].timeZone ?? 'UTC' };
}
