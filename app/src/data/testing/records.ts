import type { Dish } from '@tracker/core/dishes/dish';
import type { Meal } from '@tracker/core/meals/meal';
import type { MealItem } from '@tracker/core/meals/meal-item';
import { localDateOf } from '@tracker/core/time/local-time';
import type { WaterEntry } from '@tracker/core/water/water-entry';

const NOON = '2026-03-10T12:00:00+01:00';

export const anItem = (fields: Partial<MealItem> = {}): MealItem => ({
  id: 'item',
  name: 'Oats',
  grams: 200,
  per100g: { kcal: 71, proteinG: 2.5, fatG: 1.5, carbsG: 12 },
  userEdited: false,
  ...fields,
});

export const aMeal = ({ eatenAt = NOON, ...fields }: Partial<Meal> = {}): Meal => ({
  id: 'meal',
  eatenAt,
  localDate: localDateOf(eatenAt),
  mealType: 'lunch',
  name: 'Porridge',
  source: 'manual',
  status: 'confirmed',
  items: [anItem()],
  createdAt: eatenAt,
  updatedAt: eatenAt,
  ...fields,
});

export const aDrink = ({ drankAt = NOON, ...fields }: Partial<WaterEntry> = {}): WaterEntry => ({
  id: 'drink',
  drankAt,
  localDate: localDateOf(drankAt),
  volumeMl: 250,
  createdAt: drankAt,
  ...fields,
});

export const aDish = (fields: Partial<Dish> = {}): Dish => ({
  id: 'dish',
  name: 'Porridge',
  normalizedName: 'porridge',
  mealTypes: ['lunch'],
  timeOfDay: 'midday',
  tags: [],
  items: [anItem()],
  fingerprints: [],
  favourite: false,
  timesUsed: 1,
  lastUsedAt: NOON,
  createdAt: NOON,
  ...fields,
});
