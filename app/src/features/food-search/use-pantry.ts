import { findFoods, type Pantry } from '@tracker/core/logging/find-foods';
import { useEffect } from 'react';
import { useDiary } from '../../data/diary-context';
import { everydayLibrary, foodLibrary } from '../../data/food-reference';
import { useLive } from '../../data/use-live';
import { useLoaded } from '../../data/use-loaded';
import { useLocale } from '../../i18n/locale';

const NONE: never[] = [];
/** After the screen has slid in, and before most people have typed a letter. */
const INDEX_AFTER_MS = 400;

export type LibraryState = 'loading' | 'ready' | 'unreachable';

/** A browser that goes offline before it has the food data still searches the diary's own. */
const orNull = <T>(loading: Promise<T>) => loading.catch(() => null);

export function usePantry(): Pantry & { libraryState: LibraryState } {
  const { language } = useLocale();
  const diary = useDiary();
  const dishes = useLive(diary.dishes.all()) ?? NONE;
  const foods = useLive(diary.foods.all()) ?? NONE;
  // The everyday foods load several times quicker, and answer until the whole table has.
  const everyday = useLoaded(language, () => orNull(everydayLibrary(language)));
  const whole = useLoaded(`${language} ${!!everyday}`, async () => everyday && orNull(foodLibrary(language)));
  const library = whole ?? everyday ?? undefined;

  // One search builds the indexes, which would otherwise hold up the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => findFoods('a', { dishes, foods, library }), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [dishes, foods, library]);

  return {
    dishes,
    foods,
    library,
    libraryState: library ? 'ready' : everyday === null ? 'unreachable' : 'loading',
  };
}
