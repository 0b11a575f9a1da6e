import type { FoodReference } from '@tracker/core/foods/food';
import type { FoodLibrary } from '@tracker/core/foods/food-library';
import { loadFoodLibrary } from '@tracker/core/foods/load-food-library';
import type { Language } from '@tracker/core/settings/language';

/** A failed load is forgotten, so that a browser that was offline can try again. */
function loadedOnce(options: { withTable: boolean }) {
  const libraries = new Map<Language, Promise<FoodLibrary>>();
  return (language: Language) => {
    const library = libraries.get(language) ?? loadFoodLibrary(language, options);
    libraries.set(language, library);
    library.catch(() => libraries.delete(language));
    return library;
  };
}

/** Every food. Once loaded it answers synchronously, as a search box needs. */
export const foodLibrary = loadedOnce({ withTable: true });
/** The catalogue alone, which loads in a fraction of the time. */
export const everydayLibrary = loadedOnce({ withTable: false });

export function foodReference(language: Language) {
  const search: FoodReference['search'] = async (query, limit) =>
    (await foodLibrary(language)).search(query, limit);
  return {
    search,
    find: async (foodRef: string) =>
      (await everydayLibrary(language)).find(foodRef) ?? (await foodLibrary(language)).find(foodRef),
    partsOf: async (foodRef: string, grams: number) =>
      (await everydayLibrary(language)).partsOf(foodRef, grams),
  };
}
