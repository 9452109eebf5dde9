type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization reads `weekInfo`, which Chromium no longer has. Browsers count from Monday. */
export function weekStart(locale: string): number {
  // eslint-disable-next-line no-restricted-syntax -- this file never runs on Hermes
  const week = (new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.();
  return (week?.firstDay ?? 1) % 7;
}
