import { getDeviceSettings } from './device-settings';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Europe/Zurich' }],
}));

describe('getDeviceSettings', () => {
  it("returns the user's preferred settings", () => {
    expect(getDeviceSettings()).toEqual({ locale: 'de-CH', timeZone: 'Europe/Zurich' });
  });
});
