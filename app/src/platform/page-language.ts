import { Platform } from 'react-native';

/** A browser's screen reader takes its voice from the page's language. */
export function declareLanguage(language: string) {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
