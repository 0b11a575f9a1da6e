import type { Language } from '../settings/language.ts';
import { type FoodLibrary, createFoodLibrary } from './food-library.ts';
import { loadNamesAndSynonyms } from './local-names.ts';

/** The data is imported here on demand, which keeps it out of the app's first screen. */
export async function loadFoodLibrary(language: Language, { withTable = true } = {}): Promise<FoodLibrary> {
  const [{ catalogue }, table, names] = await Promise.all([
    import('./catalogue.ts'),
    withTable ? import('./food-table.ts').then(({ tableEntries }) => tableEntries()) : [],
    loadNamesAndSynonyms(language),
  ]);
  return createFoodLibrary({ catalogue: catalogue(), table, names, language });
}
