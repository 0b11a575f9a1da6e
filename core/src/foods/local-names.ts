import type { Language } from '../settings/language.ts';

/** For each catalogue food, its name in one language and then its synonyms. */
export type LocalNames = Partial<Record<string, string[]>>;

const LOADERS: Record<Language, () => Promise<{ default: LocalNames }>> = {
  en: () => Promise.resolve({ default: {} }),
  es: () => import('./names/es.ts'),
  de: () => import('./names/de.ts'),
  fr: () => import('./names/fr.ts'),
  zh: () => import('./names/zh.ts'),
};

export const loadNamesAndSynonyms = async (language: Language) => (await LOADERS[language]()).default;

/** Gives a catalogue food's name in `language`, or undefined where the English name stands. */
export async function loadLocalNames(language: Language) {
  const names = await loadNamesAndSynonyms(language);
  return (foodRef: string) => names[foodRef]?.[0];
}
