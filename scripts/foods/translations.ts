import type { LocalNames } from '@tracker/core/foods/local-names';

/** The columns of translations.txt after the food's ref. */
export const TRANSLATED_LANGUAGES = ['es', 'de', 'fr', 'zh'] as const;
const AS_IN_ENGLISH = '=';

/** Each language's names. Throws unless every food has one whole line and every line a food. */
export function parseTranslations(text: string, foodRefs: readonly string[]): Record<string, LocalNames> {
  const lines = new Map(
    text
      .trim()
      .split(/\r?\n/)
      .map((line) => {
        const [foodRef = '', ...cells] = line.split('|').map((cell) => cell.trim());
        return [foodRef, cells];
      }),
  );
  const untranslated = foodRefs.filter(
    (foodRef) => lines.get(foodRef)?.filter(Boolean).length !== TRANSLATED_LANGUAGES.length,
  );
  if (untranslated.length > 0)
    throw new Error(`translations.txt needs a whole line for: ${untranslated.join(', ')}`);
  const unknown = [...lines.keys()].filter((foodRef) => !foodRefs.includes(foodRef));
  if (unknown.length > 0) throw new Error(`The catalogue has no food named: ${unknown.join(', ')}`);

  const namesIn = (column: number) =>
    Object.fromEntries(
      [...lines].flatMap(([foodRef, cells]) =>
        cells[column] === AS_IN_ENGLISH ? [] : [[foodRef, cells[column]?.split('; ')]],
      ),
    );
  return Object.fromEntries(TRANSLATED_LANGUAGES.map((language, column) => [language, namesIn(column)]));
}
