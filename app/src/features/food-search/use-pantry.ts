import type { Pantry } from '@tracker/core/logging/find-foods';
import { useDiary } from '../../data/diary-context';
import { everydayLibrary, foodLibrary } from '../../data/food-reference';
import { useLive } from '../../data/use-live';
import { useLoaded } from '../../data/use-loaded';
import { useLocale } from '../../i18n/locale';

const NONE: never[] = [];

export function usePantry(): Pantry {
  const { language } = useLocale();
  const diary = useDiary();
  const dishes = useLive(diary.dishes.all()) ?? NONE;
  const foods = useLive(diary.foods.all()) ?? NONE;
  // The everyday foods load several times quicker, and answer until the whole table has.
  const everyday = useLoaded(language, () => everydayLibrary(language));
  const whole = useLoaded(`${language} ${!!everyday}`, async () => everyday && foodLibrary(language));
  return { dishes, foods, library: whole ?? everyday };
}
