import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Meal } from '../meals/meal.ts';
import { withGrams } from '../meals/scale-items.ts';
import { mealTotals } from '../nutrition/totals.ts';
import { type Dish, dishSchema } from './dish.ts';
import { dishChanges } from './dish-changes.ts';
import { dishItems } from './dish-items.ts';
import { mergeDishes } from './edit-dish.ts';
import { forgetUse } from './forget-use.ts';
import { makeDish, makeItem, makeMeal, newId } from './testing/make.ts';

function emptyBook() {
  const meals = new Map<string, Meal>();
  const dishes = new Map<string, Dish>();
  const save = (meal: Meal) => {
    const changes = dishChanges({ meal, previous: meals.get(meal.id), dishes: [...dishes.values()], newId });
    for (const dish of changes.put) dishes.set(dish.id, dishSchema.parse(dish));
    for (const id of changes.remove) dishes.delete(id);
    meals.set(meal.id, { ...meal, dishId: changes.dishId });
    return meals.get(meal.id)!;
  };
  return { meals, dishes, save, dishOf: (meal: Meal) => dishes.get(meal.dishId!)! };
}

const oatmeal = (fields: Partial<Meal> = {}, oats = 300) =>
  makeMeal('Oatmeal', [makeItem('Oats', oats), makeItem('Banana', 100)], fields);
const kcalOf = ({ items }: Pick<Dish, 'items'>) => mealTotals(items).kcal;
const look = (vector: string) => ({ model: 'm', vector });

test('a new meal becomes a dish with its meal type, time of day, tags and look, but no estimates', () => {
  const { save, dishOf } = emptyBook();
  const steak = makeItem('Steak', 200, {
    per100g: { kcal: 200, proteinG: 30, fatG: 9, carbsG: 0 },
    confidence: 0.4,
    estimate: { name: 'Pork', grams: 90 },
  });
  const eatenAt = '2026-03-10T19:00:00+01:00';
  const dish = dishOf(save(makeMeal('Stéak Night', [steak], { eatenAt, fingerprint: look('AAAA') })));
  expect(dish).toMatchObject({
    normalizedName: 'steak night',
    mealTypes: ['dinner'],
    timeOfDay: 'evening',
    timesUsed: 1,
    fingerprints: [look('AAAA')],
    items: [{ confidence: undefined, estimate: undefined }],
  });
  expect(dish.tags).toContain('high-protein');
});

test('accepting a dish is one use however often the meal is saved, and edits become its standard', () => {
  const { save, dishOf } = emptyBook();
  const { dishId } = save(oatmeal());
  const accepted = oatmeal({ source: 'photo', dishId }, 250);
  save(accepted);
  expect(dishOf(save(accepted))).toMatchObject({ timesUsed: 2, items: [{ grams: 250 }, { grams: 100 }] });
  expect(dishOf(save({ ...accepted, items: accepted.items.slice(0, 1) })).items).toHaveLength(1);
});

test('a 400 kcal dish at 2x is 800, also after reopening and logging it at 2x again', () => {
  const { save, dishOf } = emptyBook();
  const first = save(oatmeal());
  const double = () =>
    oatmeal({ dishId: first.dishId, portions: 2, items: dishItems(dishOf(first), 2, newId) });
  const reopened = save(save(double()));
  expect([kcalOf(reopened), kcalOf(dishOf(first)), kcalOf(double())]).toEqual([800, 400, 800]);

  save({ ...reopened, items: [withGrams(reopened.items[0]!, 400), reopened.items[1]!] });
  expect(kcalOf(dishOf(first))).toBe(300);
});

test('an uncorrected estimate, a copy or a changed time leaves the settled portion alone', () => {
  const { save, dishOf } = emptyBook();
  const old = save(oatmeal({}, 500));
  save(oatmeal());
  save(oatmeal({ source: 'photo' }, 900));
  save(oatmeal({ source: 'reused', dishId: old.dishId }, 500));
  save({ ...old, eatenAt: '2026-03-10T09:00:00+01:00' });
  expect(dishOf(old)).toMatchObject({ timesUsed: 4, items: [{ grams: 300 }, { grams: 100 }] });
});

test('the same name with other ingredients is another dish', () => {
  const { save, dishes } = emptyBook();
  save(makeMeal('Salad', [makeItem('Lettuce')]));
  save(makeMeal('Salad', [makeItem('Potato')]));
  expect(dishes.size).toBe(2);
});

test('renaming a meal renames a dish that is only its own, and otherwise starts a new one', () => {
  const { save, dishOf, dishes } = emptyBook();
  const first = save({ ...save(oatmeal()), name: 'Porridge' });
  expect([...dishes.values()]).toMatchObject([{ name: 'Porridge', timesUsed: 1 }]);

  const second = save(oatmeal({ name: 'Porridge', fingerprint: look('BBBB') }));
  const variant = save({ ...second, name: 'Sunday porridge' });
  expect(dishOf(first)).toMatchObject({ name: 'Porridge', timesUsed: 1, fingerprints: [] });
  expect(dishOf(variant)).toMatchObject({ name: 'Sunday porridge', fingerprints: [look('BBBB')] });
});

test('editing an old meal neither undoes the renaming of its dish nor revives a deleted one', () => {
  const { save, dishOf, dishes } = emptyBook();
  const meal = save(oatmeal());
  dishes.set(meal.dishId!, { ...dishOf(meal), name: 'Porridge', normalizedName: 'porridge' });
  expect(dishOf(save({ ...meal, mealType: 'snack' }))).toMatchObject({
    name: 'Porridge',
    mealTypes: ['snack'],
  });
  dishes.clear();
  expect(save(meal).dishId).toBeUndefined();
  expect(dishes.size).toBe(0);
});

test('one late bowl does not make a breakfast dish a night dish', () => {
  const { save, dishOf } = emptyBook();
  const late = () => oatmeal({ eatenAt: '2026-03-09T23:00:00+01:00' });
  const { eatenAt } = save(oatmeal());
  expect(dishOf(save(late()))).toMatchObject({
    timeOfDay: 'morning',
    mealTypes: ['breakfast', 'snack'],
    lastUsedAt: eatenAt,
  });
  expect(dishOf(save(late())).timeOfDay).toBe('night');
});

test('taking back the only use removes a dish, unless it is a favourite', () => {
  const dish = makeDish('Oatmeal', oatmeal().items);
  expect(forgetUse(dish, oatmeal())).toBeUndefined();
  expect(forgetUse({ ...dish, favourite: true }, oatmeal())?.timesUsed).toBe(0);
});

test('a merged dish keeps its own name and items, and the history and looks of both', () => {
  const kept = makeDish('Oatmeal', [makeItem('Oats')], { fingerprints: [look('AAAA')] });
  const other = makeDish('Porridge', [makeItem('Millet')], {
    fingerprints: [look('BBBB')],
    mealTypes: ['snack'],
    timeOfDay: 'night',
    timesUsed: 3,
    favourite: true,
    lastUsedAt: '2026-03-10T02:30:00-05:00',
  });
  expect(mergeDishes(kept, other)).toMatchObject({
    ...other,
    id: kept.id,
    name: 'Oatmeal',
    normalizedName: 'oatmeal',
    items: kept.items,
    fingerprints: [look('AAAA'), look('BBBB')],
    mealTypes: ['breakfast', 'snack'],
    timesUsed: 4,
  });
});

test('after any saves and edits, each dish has been used as often as meals point to it', () => {
  const step = fc.record({
    slot: fc.nat(4),
    name: fc.constantFrom('A', 'B', 'C'),
    food: fc.constantFrom('Rice', 'Egg'),
    link: fc.option(fc.nat(4)),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
      const { save, meals, dishes } = emptyBook();
      for (const { slot, name, food, link } of steps) {
        save(makeMeal(name, [makeItem(food)], { id: `${slot}`, dishId: meals.get(`${link}`)?.dishId }));
      }
      const uses = Object.groupBy(meals.values(), (meal) => meal.dishId ?? 'none');
      expect(Object.keys(uses).sort()).toEqual([...dishes.keys()].sort());
      for (const dish of dishes.values()) expect(dish.timesUsed).toBe(uses[dish.id]?.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});
