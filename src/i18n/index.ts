import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Settings } from '../domain/settings';
import type { SystemLocale } from '../platform/system';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** With the default matcher, Hermes on Android resolves a tag without locale data, such as `en-CN`, to the system locale. */
export const INTL_OPTIONS = { localeMatcher: 'lookup' } as const;

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
});

const numberFormatByLanguage = new Map<string, Intl.NumberFormat>();

// The built-in `number` format constructs and retains a formatter for each distinct value, which is slow on Hermes.
i18n.services.formatter?.add('number', (value: number, language = 'en') => {
  const numberFormat = numberFormatByLanguage.get(language) ?? new Intl.NumberFormat(language, INTL_OPTIONS);
  numberFormatByLanguage.set(language, numberFormat);
  return numberFormat.format(value);
});

/** Returns the tag of the chosen language in the phone's region, which decides date and phone number formats. */
export function resolveLanguageTag(
  preference: Settings['language'],
  { languageTag, regionCode }: SystemLocale,
): string {
  const isChinese = preference === 'system' ? languageTag.startsWith('zh') : preference === 'zh';
  const language = isChinese ? 'zh-Hans' : 'en';
  return regionCode ? `${language}-${regionCode}` : language;
}
