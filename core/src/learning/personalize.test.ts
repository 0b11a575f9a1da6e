import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealSchema } from '../meals/meal.ts';
import { scaleItems, withGrams } from '../meals/scale-items.ts';
import { personalize } from './personalize.ts';
import { fingerprintOf, FOODS, recognized } from './testing/photos.ts';

const saved = (meal, items = meal.items) => ({ ...meal, items, status: 'confirmed' });
const resized = (meal, factor) =>
  saved(
    meal,
    scaleItems(meal.items, factor).map((item) => ({ ...item, userEdited: true })),
  );
const withItem = (meal, food, change) =>
  saved(
    meal,
    meal.items.map((item) => (item.foodRef === food ? { ...change(item), userEdited: true } : item)),
  );
const withRice = (meal, grams) => withItem(meal, 'rice', (item) => withGrams(item, grams));
const gramsOf = (meal, history) => personalize(meal, history, []).meal.items.map(({ grams }) => grams);
const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const curry = (look) => recognized(look, { rice: 150, curry: 200 });

const plates = fc.tuple(
  fc.nat(5),
  fc.dictionary(fc.constantFrom(...Object.keys(FOODS)), fc.integer({ min: 1, max: 5000 }), { minKeys: 1 }),
);

describe('a user who corrects nothing', () => {
  it('is always shown what the server said', () => {
    fc.assert(
      fc.property(fc.array(plates, { maxLength: 20 }), plates, (history, next) => {
        const meal = recognized(...next);
        const confirmed = history.map((plate) => saved(recognized(...plate)));
        expect(personalize(meal, confirmed, [])).toEqual({ meal, changes: [] });
      }),
      { seed: 6 },
    );
  });

  it('does not drift when saving personalised estimates unchanged', () => {
    const history = [resized(curry(1), 1.5)];
    const [first] = gramsOf(curry(1), history);
    for (let day = 0; day < 150; day++) history.push(saved(personalize(curry(1), history, []).meal));
    const [last] = gramsOf(curry(1), history);
    expect(first).toBeGreaterThan(190);
    expect(Math.abs(last / first - 1)).toBeLessThan(0.1);
  });

  it('is not moved by one odd meal among many that were right', () => {
    const history = [...times(20, (look) => saved(curry(look))), resized(recognized(50, { pasta: 250 }), 3)];
    expect(gramsOf(curry(99), history)).toEqual([150, 200]);
  });
});

describe('portions', () => {
  it('follows a user whose meals of any look are half as large again, but not for drinks', () => {
    const history = times(20, (look) => resized(curry(look), 1.5));
    const { meal, changes } = personalize(recognized(99, { pasta: 300, cola: 340 }), history, []);
    expect(meal.items[0].grams).toBeGreaterThan(400);
    expect(meal.items[0].grams).toBeLessThan(470);
    expect(meal.items[0]).toMatchObject({ userEdited: false, estimate: { grams: 300 } });
    expect(changes).toEqual([
      { kind: 'grams', reason: 'portions', from: 300, to: meal.items[0].grams, itemId: meal.items[0].id },
    ]);
  });

  it('keeps a first correction to photos that look the same', () => {
    const history = [resized(curry(1), 2)];
    expect([gramsOf(curry(1), history), gramsOf(curry(2), history)]).toEqual([
      [300, 400],
      [150, 200],
    ]);
  });

  it('learns nothing about portions from replacing a wrongly named food', () => {
    const salad = { id: 'added', name: 'Salad', grams: 200, per100g: { kcal: 50 }, userEdited: true };
    const history = times(5, (look) => saved(curry(look), [salad]));
    for (const look of [1, 99]) expect(gramsOf(curry(look), history)).toEqual([150, 200]);
  });

  it('corrects each look in its own direction', () => {
    const history = times(6, (at) => resized(curry(at % 2), at % 2 ? 2 : 0.5));
    expect(gramsOf(curry(0), history)[0]).toBeLessThan(90);
    expect(gramsOf(curry(1), history)[0]).toBeGreaterThan(250);
  });

  it('takes no look from a fingerprint of another model', () => {
    const history = times(6, (at) => resized(curry(at % 2), at % 2 ? 2 : 0.5));
    const byOtherModel = (look) =>
      gramsOf({ ...curry(look), fingerprint: fingerprintOf(look, 0, 'other') }, history);
    expect(byOtherModel(0)).toEqual(byOtherModel(1));
  });

  it('gives a valid meal and reports every change, whatever was corrected', () => {
    const corrections = fc.array(fc.tuple(plates, fc.double({ min: 0.001, max: 1000, noNaN: true })), {
      maxLength: 15,
    });
    fc.assert(
      fc.property(corrections, plates, (history, next) => {
        const before = recognized(...next);
        const { meal, changes } = personalize(
          before,
          history.map(([plate, by]) => resized(recognized(...plate), by)),
          [],
        );
        mealSchema.parse(meal);
        const changed = meal.items.filter((item, at) => item.grams !== before.items[at].grams);
        expect(changes.map(({ itemId }) => itemId)).toEqual(changed.map(({ id }) => id));
      }),
      { seed: 6 },
    );
  });
});

describe('usual grams', () => {
  it('takes one correction for a photo that looks the same, and leaves the other items alone', () => {
    expect(gramsOf(curry(1), [withRice(curry(1), 250)])).toEqual([250, 200]);
  });

  it('takes two that agree for any photo', () => {
    const once = [withRice(curry(1), 250)];
    expect(gramsOf(curry(3), once)[0]).toBeLessThan(170);
    const { changes } = personalize(curry(3), [...once, withRice(curry(2), 240)], []);
    expect(changes).toMatchObject([{ kind: 'grams', reason: 'usual', from: 150, to: 240 }]);
  });

  it('still gives less for half a plate', () => {
    const history = times(3, () => withRice(curry(1), 250));
    expect(gramsOf(recognized(1, { rice: 75, curry: 100 }), history)[0]).toBeLessThan(150);
  });

  it('follows a changed habit', () => {
    const history = [250, 250, 250, 100].map((grams) => withRice(curry(1), grams));
    expect(gramsOf(curry(1), history)[0]).toBe(100);
  });
});

describe('own names', () => {
  const asTofu = (look) => withItem(curry(look), 'curry', (item) => ({ ...item, ...FOODS.tofu }));
  const secondItem = (look, history) => personalize(curry(look), history, []).meal.items[1];

  it('keeps a new name for the same food after one correction', () => {
    const history = [withItem(curry(1), 'curry', (item) => ({ ...item, name: 'Nan’s curry' }))];
    expect(secondItem(2, history)).toMatchObject({ name: 'Nan’s curry', foodRef: 'curry' });
  });

  it('puts another food in place for the same look, or after two corrections in a row', () => {
    expect(secondItem(1, [asTofu(1)])).toMatchObject({ ...FOODS.tofu, estimate: { foodRef: 'curry' } });
    expect(secondItem(2, [asTofu(1)]).foodRef).toBe('curry');
    expect(secondItem(3, [asTofu(1), asTofu(2)]).foodRef).toBe('tofu');
    expect(secondItem(4, [asTofu(1), asTofu(2), saved(curry(3))]).foodRef).toBe('curry');
  });
});
