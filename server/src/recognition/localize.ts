import { loadLocalNames } from '@tracker/core/foods/local-names';
import type { Candidate, RecognitionResult } from '@tracker/core/recognition/contract';
import { catalogue } from '@tracker/core/foods/catalogue';
import { languageOf } from '@tracker/core/settings/language';

type Named = Pick<RecognitionResult, 'name' | 'items'>;

/** Catalogue foods get their names in the locale's language. A name that has none gives way to its items'. */
export async function localize({ name, items }: Named, locale: string): Promise<Named> {
  const language = languageOf(locale);
  if (language === 'en') return { name, items };
  const localName = await loadLocalNames(language);
  const local = <T extends Candidate>(candidate: T): T => ({
    ...candidate,
    name: (candidate.foodRef && localName(candidate.foodRef)) ?? candidate.name,
  });
  const localItems = items.map((item) => ({ ...local(item), alternatives: item.alternatives.map(local) }));
  const dish = catalogue().find((food) => food.name === name);
  const ofItems = localItems
    .slice(0, 2)
    .map((item) => item.name)
    .join(', ');
  return { name: (dish && localName(dish.foodRef)) ?? ofItems, items: localItems };
}
