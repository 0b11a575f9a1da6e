import type { DiaryContents } from '@tracker/core/backup/contents';
import type { Dish } from '@tracker/core/dishes/dish';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import { DEFAULT_TARGETS } from '@tracker/core/goals/goal';
import type { Meal } from '@tracker/core/meals/meal';
import { mealTypeAt, timeOfDayAt } from '@tracker/core/meals/meal-time';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { DEFAULT_SETTINGS } from '@tracker/core/settings/settings';
import { normalizeName } from '@tracker/core/text/normalize';
import { datesEnding } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';
import { putContents } from '../upkeep/contents';
import { aDish, aDrink, aMeal, anItem } from './records';

const STYLES = 'Grilled Roasted Steamed Fried Baked Raw Smoked Spicy Creamy Pickled Mashed Braised'.split(
  ' ',
);
const BASES =
  `chicken rice salmon potato broccoli tofu beef lentils egg pasta carrot spinach pork beans cod bread
  mushroom tomato pepper noodles turkey quinoa cabbage shrimp corn onion lamb peas squash oats`.split(/\s+/);
const MEAL_TIMES = ['07:40', '10:15', '12:50', '16:20', '19:30'];

export interface DiarySize {
  days: number;
  meals: number;
  drinks: number;
  dishes: number;
}
export const TEN_YEARS: DiarySize = { days: 3650, meals: 18_000, drinks: 30_000, dishes: 2000 };
/** As many entries a day; dishes pile up quicker at first. */
export const ONE_MONTH: DiarySize = { days: 30, meals: 148, drinks: 247, dishes: 50 };

/** The same made-up diary every time, ending on `last`. Three meals in five have a photo. */
export function filledContents(size: DiarySize, last = '2026-03-10'): DiaryContents {
  let state = 1;
  const below = (limit: number) => (state = (state * 48_271) % 0x7fffffff) % limit;
  const id = () =>
    Array.from({ length: 5 }, () => below(0xfffffff).toString(16).padStart(7, '0'))
      .join('-')
      .slice(0, 36);
  const fingerprint = () => ({
    model: 'filled',
    vector: Buffer.from(Array.from({ length: 128 }, () => below(256))).toString('base64'),
  });
  const dates = datesEnding(last, size.days);
  const at = (n: number, total: number, time: string) =>
    `${dates[Math.floor((n * size.days) / total)]}T${time}:00+01:00`;
  const start = at(0, 1, '06:00');

  const pantry = STYLES.flatMap((style) =>
    BASES.map((base) => ({
      foodRef: `${style}-${base}`.toLowerCase(),
      name: `${style} ${base}`,
      per100g: {
        kcal: 60 + below(160),
        proteinG: below(200) / 10,
        fatG: below(100) / 10,
        carbsG: below(250) / 10,
        fiberG: below(4),
      },
    })),
  );
  const dishes = Array.from({ length: size.dishes }, (): Dish => {
    const items = Array.from({ length: 2 + below(3) }, () =>
      anItem({ id: id(), ...pantry[below(pantry.length)], grams: 30 + below(150) }),
    );
    const name = `${items[0]!.name} with ${items[1]!.name.toLowerCase()}`;
    return aDish({
      id: id(),
      name,
      normalizedName: normalizeName(name),
      items,
      timesUsed: 0,
      createdAt: start,
    });
  });

  const meals = Array.from({ length: size.meals }, (_, n): Meal => {
    // Every dish is eaten once, spread over the years; the rest of the time a few favourites are.
    const known = Math.floor((n * size.dishes) / size.meals);
    const dish = dishes[dishes[known]!.timesUsed === 0 ? known : below(below(known + 1) + 1)]!;
    const eatenAt = at(n, size.meals, MEAL_TIMES[n % 5]!);
    const meal = aMeal({
      id: id(),
      eatenAt,
      mealType: mealTypeAt(eatenAt),
      name: dish.name,
      dishId: dish.id,
      source: 'reused',
      items: dish.items,
    });
    Object.assign(dish, {
      timesUsed: dish.timesUsed + 1,
      lastUsedAt: eatenAt,
      timeOfDay: timeOfDayAt(eatenAt),
      mealTypes: [meal.mealType],
    });
    if ((n % 5) % 2 === 1) return meal;
    const photo = { photoPath: `${id()}.jpg`, fingerprint: fingerprint() };
    dish.fingerprints = [photo.fingerprint, ...dish.fingerprints].slice(0, 5);
    dish.photoPath ??= photo.photoPath;
    const items = dish.items.map((item) => ({
      ...item,
      confidence: 0.7,
      estimate: { name: item.name, grams: 100, foodRef: item.foodRef },
    }));
    return {
      ...meal,
      ...photo,
      source: 'photo',
      items,
      estimate: { name: dish.name, kcal: mealTotals(items).kcal!, grams: 300 },
    };
  });

  const used = new Set(dishes.flatMap((dish) => dish.items.map((item) => item.foodRef)));
  return {
    meals,
    dishes,
    water: Array.from({ length: size.drinks }, (_, n) =>
      aDrink({ id: id(), drankAt: at(n, size.drinks, `${10 + (n % 10)}:05`) }),
    ),
    foods: pantry
      .filter(({ foodRef }) => used.has(foodRef))
      .map((food): SavedFood => ({
        ...food,
        portions: [],
        kind: 'reference',
        favourite: false,
        timesUsed: 1,
        lastUsedAt: start,
        updatedAt: start,
      })),
    weights: dates
      .filter((_, n) => n % 3 === 0)
      .map((localDate) => ({ id: localDate, localDate, kg: 70 + below(30) / 10, updatedAt: start })),
    goals: dates
      .filter((_, n) => n % 120 === 0)
      .map((fromDate) => ({ ...DEFAULT_TARGETS, id: fromDate, fromDate, updatedAt: start })),
    imports: [],
    settings: { ...DEFAULT_SETTINGS, containers: [{ id: 'bottle', name: 'Bottle', volumeMl: 750 }] },
  };
}

export const fill = ({ vault }: Diary, contents: DiaryContents) =>
  vault.ledger.transact((draft) => putContents(draft, contents));
