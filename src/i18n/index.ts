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

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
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
