import { type Language, languageOf } from '@tracker/core/settings/language';
import type { VolumeUnit } from '@tracker/core/settings/settings';
import { getLocales } from 'expo-localization';
import { createContext, use } from 'react';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { createFormat } from './format';
import { fr } from './fr';
import { zh } from './zh';

const MESSAGES = { en, es, de, fr, zh };

/** Words follow the language; numbers and dates follow the device's region. */
export function createLocale(chosen?: Language, volumeUnit: VolumeUnit = 'ml') {
  const [{ languageTag, regionCode }] = getLocales();
  const language = chosen ?? languageOf(languageTag);
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const messages = MESSAGES[language];
  return {
    language,
    locale,
    volumeUnit,
    messages,
    format: createFormat(locale, volumeUnit, messages.common),
  };
}

export const LocaleContext = createContext(createLocale());

export const useLocale = () => use(LocaleContext);
export const useMessages = () => useLocale().messages;
export const useFormat = () => useLocale().format;
