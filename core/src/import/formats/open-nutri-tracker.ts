import { z } from 'zod';
import { type Nutrients, scaleNutrients } from '../../nutrition/nutrients.ts';
import { readIsoDate, readTime } from '../dates.ts';
import { type Entry, foodEntry, skipped } from '../entry.ts';
import { hasAll, type Layout } from '../layout.ts';
import { looseNumber, looseText } from './json-records.ts';

interface Intake {
  date: string;
  dateTime: string;
  meal: string | undefined;
  name: string;
  /** In grams or millilitres, whatever the intake's `unit` says. */
  amount: number | undefined;
  per100g: Nutrients;
}

function eaten({ date, dateTime, meal, name, amount, per100g }: Intake): Entry {
  if (amount === undefined || amount < 0) return skipped('incomplete', name);
  // An intake added to an earlier day is stamped with that day's midnight.
  const time = readTime(dateTime)?.replace('00:00', '') || undefined;
  return foodEntry({ date, time, meal, name, grams: amount, totals: scaleNutrients(per100g, amount / 100) });
}

const intakeSchema = z.object({
  amount: looseNumber,
  type: looseText,
  dateTime: z.string(),
  meal: z.object({ name: looseText, nutriments: z.record(z.string(), looseNumber) }),
});

function fromIntake(record: unknown): Entry {
  const { data } = intakeSchema.safeParse(record);
  if (!data) return skipped('incomplete');
  const { dateTime, amount, type, meal } = data;
  const date = readIsoDate(dateTime);
  if (!date) return skipped('date', dateTime);
  const per100g = {
    kcal: meal.nutriments.energyKcal100,
    proteinG: meal.nutriments.proteins100,
    fatG: meal.nutriments.fat100,
    carbsG: meal.nutriments.carbohydrates100,
    fiberG: meal.nutriments.fiber100,
    sugarG: meal.nutriments.sugars100,
    saturatedFatG: meal.nutriments.saturatedFat100,
  };
  return eaten({ date, dateTime, meal: type, name: meal.name ?? '', amount, per100g });
}

export const readOpenNutriTracker = (json: unknown): Entry[] | undefined =>
  Array.isArray(json) && json.some((record) => intakeSchema.safeParse(record).success)
    ? json.map(fromIntake)
    : undefined;

/** user_intake.csv, the twin of the JSON. */
export const OPEN_NUTRI_TRACKER: Layout[] = [
  {
    format: 'opennutritracker',
    fits: (table) => hasAll(table, 'amount', 'kcal per 100g'),
    read: (row) =>
      eaten({
        date: row.date,
        dateTime: row.text('date'),
        meal: row.text('type'),
        name: row.text('meal name'),
        amount: row.number('amount'),
        per100g: {
          kcal: row.number('kcal per 100g'),
          proteinG: row.optionalNumber('protein per 100g'),
          fatG: row.optionalNumber('fat per 100g'),
          carbsG: row.optionalNumber('carbs per 100g'),
          fiberG: row.optionalNumber('fiber per 100g'),
          sugarG: row.optionalNumber('sugars per 100g'),
          saturatedFatG: row.optionalNumber('saturated fat per 100g'),
        },
      }),
  },
];
