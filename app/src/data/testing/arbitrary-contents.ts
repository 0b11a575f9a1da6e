import { mealStatusSchema } from '@tracker/core/meals/meal';
import * as fc from 'fast-check';
import { aDish, aDrink, aMeal } from './records';

const awkward = fc.constantFrom(
  '=1+1',
  '-"a";\n@b,',
  "'); DROP TABLE meals;--",
  'Crème 汉堡 🍔',
  '\ud83d',
  'a\0b',
  '__proto__',
);
const name = fc
  .oneof(fc.string({ unit: 'binary', maxLength: 12 }), awkward)
  .map((text) => text.trim() || 'x');
const amount = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const nutrients = fc.record(
  { kcal: amount(0, 900), proteinG: amount(0, 100), sodiumMg: amount(0, 5000) },
  { requiredKeys: [] },
);

export const arbitraryItem = fc
  .tuple(
    fc.record({ id: fc.uuid(), name, userEdited: fc.boolean() }),
    fc.oneof(
      fc.record(
        { grams: amount(1, 5000), per100g: nutrients, gramsPerMl: amount(0.8, 1.2) },
        { requiredKeys: ['grams', 'per100g'] },
      ),
      fc.record({ totals: nutrients }),
    ),
  )
  .map(([item, portion]) => ({ ...item, ...portion }));

export const DATES = ['2026-03-28', '2026-03-29', '2026-03-30'];
export const arbitraryTimestamp = fc
  .tuple(
    fc.constantFrom(...DATES),
    fc.constantFrom('00:00:00', '12:30:00', '23:59:59'),
    fc.constantFrom('Z', '+08:00', '-07:00'),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

const items = fc.array(arbitraryItem, { minLength: 1, maxLength: 3 });
const some = <T extends { id: string }>(record: fc.Arbitrary<T>, minLength = 0) =>
  fc.uniqueArray(record, { selector: ({ id }) => id, minLength, maxLength: 5 });

export const arbitraryMeal = fc
  .record({
    id: fc.uuid(),
    eatenAt: arbitraryTimestamp,
    name,
    items,
    status: fc.constantFrom(...mealStatusSchema.options),
  })
  .map(aMeal);

export const arbitraryContents = fc.record({
  meals: some(arbitraryMeal),
  water: some(
    fc
      .record({ id: fc.uuid(), drankAt: arbitraryTimestamp, volumeMl: fc.integer({ min: 10, max: 3000 }) })
      .map(aDrink),
    1,
  ),
  dishes: some(fc.record({ id: fc.uuid(), name, items }).map(aDish)),
  weights: some(
    fc
      .record({ localDate: fc.constantFrom(...DATES), kg: amount(25, 400), updatedAt: arbitraryTimestamp })
      .map((weight) => ({ ...weight, id: weight.localDate })),
  ),
  foods: fc.constant([]),
  goals: fc.constant([]),
  imports: fc.constant([]),
});
