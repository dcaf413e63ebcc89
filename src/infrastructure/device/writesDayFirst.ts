import { getLocales } from 'expo-localization';

export function writesDayFirst(): boolean {
  const { languageCode, regionCode } = getLocales()[0];
  // Without the extension, some languages would write it in other digits or another calendar.
  const locale = [languageCode ?? 'en', regionCode, 'u-ca-gregory-nu-latn'].filter(Boolean);
  const written = new Date(2000, 10, 22, 12).toLocaleDateString(locale.join('-'));
  return written.indexOf('22') < written.indexOf('11');
}
