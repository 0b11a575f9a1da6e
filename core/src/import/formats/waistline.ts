import { z } from 'zod';
import { KJ_PER_KCAL } from '../../logging/quick-add.ts';
import { scaleNutrients } from '../../nutrition/nutrients.ts';
import { gramsOf, labelledWeight } from '../amounts.ts';
import { readIsoDate } from '../dates.ts';
import { dayTotal, type Entry, foodEntry, skipped, weighIn } from '../entry.ts';
import { hasAny, isDailySummary, type Layout } from '../layout.ts';
import { looseNumber, looseText } from './json-records.ts';

const SODIUM_MG_PER_SALT_G = 400;
const DEFAULT_MEAL_NAMES = ['Breakfast', 'Lunch', 'Dinner', 'Snacks'];

/** A broken record becomes undefined, so that it costs one entry and not the file. */
const listOf = <T extends z.ZodType>(record: T) => z.array(record.optional().catch(undefined));

const foodSchema = z.object({
  id: looseNumber,
  name: looseText,
  barcode: looseText,
  portion: looseNumber,
  unit: looseText,
  nutrition: z.record(z.string(), looseNumber).catch({}),
});
type Food = z.infer<typeof foodSchema>;

const itemSchema = z.object({
  id: looseNumber,
  type: looseText,
  portion: looseNumber,
  quantity: looseNumber,
  category: looseNumber,
  description: looseText,
});
type Item = z.infer<typeof itemSchema>;

const exportSchema = z.object({
  diary: listOf(
    z.object({
      dateTime: z.string(),
      items: listOf(itemSchema).catch([]),
      stats: z.object({ weight: looseNumber }).catch({}),
    }),
  ),
  foodList: listOf(foodSchema),
  recipes: listOf(foodSchema).catch([]),
  settings: z
    .object({ diary: z.object({ 'meal-names': z.array(looseText) }) })
    .catch({ diary: { 'meal-names': DEFAULT_MEAL_NAMES } }),
});

const nutrientsOf = ({ nutrition }: Food) => ({
  kcal: nutrition.calories ?? (nutrition.kilojoules && nutrition.kilojoules / KJ_PER_KCAL),
  proteinG: nutrition.proteins,
  fatG: nutrition.fat,
  carbsG: nutrition.carbohydrates,
  fiberG: nutrition.fiber,
  sugarG: nutrition.sugars,
  sodiumMg: nutrition.sodium ?? (nutrition.salt && nutrition.salt * SODIUM_MG_PER_SALT_G),
  saturatedFatG: nutrition['saturated-fat'],
});

function eaten(item: Item, food: Food, date: string, meal: string | undefined): Entry {
  const { quantity = 1, portion = food.portion } = item;
  const share = portion !== undefined && food.portion ? portion / food.portion : 1;
  const isQuickAdd = food.barcode === 'quick-add';
  return foodEntry({
    date,
    meal,
    name: item.description || food.name || '',
    grams: isQuickAdd ? undefined : gramsOf(portion && portion * quantity, food.unit ?? ''),
    totals: scaleNutrients(nutrientsOf(food), share * quantity),
  });
}

export function readWaistline(json: unknown): Entry[] | undefined {
  const { data } = exportSchema.safeParse(json);
  if (!data) return undefined;
  const byId = (foods: (Food | undefined)[]) => new Map(foods.map((food) => [food?.id, food]));
  const [foods, recipes] = [byId(data.foodList), byId(data.recipes)];
  const mealNames = data.settings.diary['meal-names'];

  return data.diary.flatMap((day) => {
    // Midnight UTC stands for the local date, so it is not converted.
    const date = day && readIsoDate(day.dateTime);
    if (!date) return skipped('date', day?.dateTime);
    const entries = day.items.map((item) => {
      const food = item && (item.type === 'recipe' ? recipes : foods).get(item.id);
      return food ? eaten(item, food, date, mealNames[item.category ?? -1]) : skipped('incomplete', date);
    });
    return entries.concat(weighIn(date, day.stats.weight) ?? []);
  });
}

/** diary_export.csv: daily totals, in the columns that the user chose. */
export const WAISTLINE: Layout[] = [
  {
    format: 'waistline',
    fits: (table) => isDailySummary(table) && hasAny(table, 'calories kcal', 'kilojoules kj'),
    read: (row) => [dayTotal(row.date, row.nutrients()), labelledWeight(row)],
  },
];
