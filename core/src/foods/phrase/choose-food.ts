import type { Language } from '../../settings/language.ts';
import type { Food } from '../food.ts';
import { type FoodFinder, isConvincing } from '../food-finder.ts';

const CANDIDATES = 5;
/** A row of which the query gave less than this has a subject of its own: "lean steak" is not "Pork, steak, lean". */
const MIN_COVERAGE = 0.7;
const MIN_COMPOUND_PART = 5;
/** These change a food's energy too much to be passed over. */
const STATE =
  /\b(raw|uncooked|dry|dried|fried|canned|powder|skinless|unsweetened|sweetened|light|low|free|nonfat)\b/;

const matchesOf = (name: string, finders: readonly FoodFinder[]) =>
  finders
    .flatMap((finder) => finder.match(name, CANDIDATES))
    .sort((a, b) => b.found - a.found || b.score - a.score);

/** Ever shorter forms that keep the main word: the end of "strawberry muffin" or "Pflaumenkuchen", the start of "muffin de fresa". */
function shortenings(name: string, language: Language) {
  const words = name.split(' ');
  if (language === 'es' || language === 'fr')
    return words.map((_, dropped) => words.slice(0, words.length - dropped));
  const last = words.at(-1) ?? '';
  const endings =
    language === 'de' ? [...last.slice(MIN_COMPOUND_PART - 1)].map((_, cut) => [last.slice(cut)]) : [];
  return [...words.map((_, dropped) => words.slice(dropped)), ...endings];
}

const mainNameIn = (name: string, language: Language, finders: readonly FoodFinder[]) =>
  shortenings(name, language)
    .find((words) => finders.some((finder) => finder.isName(words)))
    ?.join(' ');

/** The food that a typed name means, if any is convincing, and the others it might mean. */
export function chooseFood(
  name: string,
  language: Language,
  finders: readonly FoodFinder[],
): { food?: Food; others: Food[] } {
  const matches = matchesOf(name, finders);
  const best = matches.find(isConvincing);
  const isSettled = best?.found === 1 && (best.coverage >= MIN_COVERAGE || STATE.test(name));
  const mainName = isSettled ? undefined : mainNameIn(name, language, finders);
  const food = (mainName ? matchesOf(mainName, finders)[0] : best)?.item;
  const others = new Map(matches.map(({ item }) => [item.foodRef, item]));
  others.delete(food?.foodRef ?? '');
  return { food, others: [...others.values()].slice(0, CANDIDATES - 1) };
}
