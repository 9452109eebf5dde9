let mockLanguageTag = 'en-US';

/** Sets the device's language until the end of the test. */
export function setDeviceLocale(languageTag: string) {
  mockLanguageTag = languageTag;
}

afterEach(() => setDeviceLocale('en-US'));

jest.mock('expo-localization', () => {
  const getLocales = () => {
    const { language, region } = new Intl.Locale(mockLanguageTag);
    const parts = new Intl.NumberFormat(mockLanguageTag).formatToParts(12345.6);
    return [
      {
        languageTag: mockLanguageTag,
        languageCode: language,
        regionCode: region ?? null,
        decimalSeparator: parts.find((part) => part.type === 'decimal')?.value,
        digitGroupingSeparator: parts.find((part) => part.type === 'group')?.value,
        textDirection: 'ltr',
      },
    ];
  };
  const getCalendars = () => {
    const { timeZone, hour12 } = new Intl.DateTimeFormat(mockLanguageTag, {
      hour: 'numeric',
    }).resolvedOptions();
    const firstWeekday = mockLanguageTag === 'en-US' ? 1 : 2;
    return [{ calendar: 'gregory', timeZone, uses24hourClock: !hour12, firstWeekday }];
  };
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
