import { catalogue } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { loadNamesAndSynonyms } from '@tracker/core/foods/local-names';
import { splitWords } from '@tracker/core/foods/search-words';
import { languageSchema } from '@tracker/core/settings/language';
import { PACKAGE_WORDS } from './package-words.ts';
import type { PrintedWords } from './printed-words.ts';
import { createWordIndex, type NameMatch } from './word-index.ts';

/** The image model's logit for each food that a photo can tell. */
export type Looks = readonly { food: CatalogueFood; logit: number }[];

export interface RankedFood {
  food: CatalogueFood;
  /** The logit of its look, raised by the words that name it. */
  score: number;
  /** By how much the words raised it. */
  named: number;
}

export type EverydayFoods = Awaited<ReturnType<typeof loadEverydayFoods>>;

// In logits.
const FIRST_WORD = 4;
const FURTHER_WORD = 3;
const MISSING_WORD = 1.5;
const UNSEEN_VARIANT = 1.5;

function evidenceOf({ words }: NameMatch) {
  // "Buttermilk" says as much as two words do, and so outranks the milk in it.
  const strengths = words.flatMap(({ shown, isCompound }) =>
    isCompound && shown > 0 ? [shown, shown] : [shown],
  );
  const [first = 0, ...further] = strengths.sort((a, b) => b - a);
  const rest = further.reduce((sum, shown) => sum + (shown > 0 ? FURTHER_WORD * shown : -MISSING_WORD), 0);
  return Math.max(0, FIRST_WORD * first + rest);
}

const packageWordsOf = ({ foodRef }: CatalogueFood) => PACKAGE_WORDS[foodRef]?.split(', ') ?? [];

/** The catalogue's foods under all their names, since a package is in the language of its market. */
export async function loadEverydayFoods() {
  const languages = await Promise.all(languageSchema.options.map(loadNamesAndSynonyms));
  const names = catalogue().flatMap((food) => {
    const local = languages.flatMap((language) => language[food.foodRef] ?? []);
    const all = [food.name, ...food.synonyms, ...local, ...packageWordsOf(food)];
    return [...new Set(all)].map((name) => ({ name, food }));
  });
  // Without the synonyms, some of which are brands.
  const foodWords = new Set(
    catalogue().flatMap((food) =>
      [
        food.name,
        ...languages.map((language) => language[food.foodRef]?.[0] ?? ''),
        ...packageWordsOf(food),
      ].flatMap(splitWords),
    ),
  );
  const index = createWordIndex(names.length, (nameId) => names[nameId]!.name);

  return {
    isFoodWord: (word: string) => foodWords.has(word),

    /** Every food, the likeliest first. */
    rank(looks: Looks, printed: PrintedWords): RankedFood[] {
      const logits = new Map(looks.map(({ food, logit }) => [food.foodRef, logit]));
      const evidence = new Map<CatalogueFood, number>();
      for (const match of index.match(printed, names.length)) {
        const { food } = names[match.nameId]!;
        evidence.set(food, Math.max(evidenceOf(match), evidence.get(food) ?? 0));
      }
      // A food that no photo can tell, such as skim milk, looks like its family.
      const lookOf = ({ foodRef, family }: CatalogueFood) =>
        logits.get(foodRef) ?? (logits.get(family) ?? (looks[0]?.logit ?? 0) - 3) - UNSEEN_VARIANT;
      return catalogue()
        .map((food) => {
          const named = evidence.get(food) ?? 0;
          return { food, named, score: lookOf(food) + named };
        })
        .sort((a, b) => b.score - a.score);
    },
  };
}
