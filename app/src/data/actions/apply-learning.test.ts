import { fingerprintOf, recognized } from '@tracker/core/learning/testing/photos';
import { startEdit, withDish, withSize } from '@tracker/core/meals/meal-edit';
import { beforeEach, expect, it } from 'vitest';
import { openTestDiary } from '../testing/open-test-diary';
import { aDish, anItem } from '../testing/records';
import { applyLearning } from './apply-learning';
import { deleteMeal } from './delete-meal';
import { deleteDish, editDish, mergeDishInto } from './edit-dishes';
import { saveMeal } from './save-meal';

let diary;
beforeEach(async () => void (diary = await openTestDiary()));

const curry = (look) => recognized(look, { rice: 150, curry: 200 }, 'Curry');
const misnamed = (look) => recognized(look, { pasta: 300 }, 'Pasta');
const log = (meal, name = meal.name) => saveMeal(diary, { ...meal, name });
const offersFor = async (meal) =>
  (await applyLearning(diary, meal)).offers.map(({ dish, likely }) => [dish.name, likely]);

it('offers a dish by its look, though the user renamed it and the server misnames it', async () => {
  await log(curry(1), 'Friday special');
  await log(curry(2), 'Other');
  expect(await offersFor(misnamed(1))).toEqual([['Friday special', true]]);
  expect(await offersFor(misnamed(3))).toEqual([]);
});

it('offers a dish that was never photographed by its name and items', async () => {
  const items = [anItem({ name: 'Rice' }), anItem({ name: 'Chicken curry' })];
  await diary.dishes.put(aDish({ name: 'Curry', items }));
  expect(await offersFor(curry(1))).toEqual([['Curry', true]]);
});

it('offers the closest dish and two runners-up, and is not sure while they look so alike', async () => {
  const photo = misnamed(1);
  const dishes = [1, 2, 3, 4].map((shot) =>
    aDish({ id: `${shot}`, fingerprints: [fingerprintOf(1, -shot)] }),
  );
  await diary.dishes.put([...dishes, aDish({ id: 'same', fingerprints: [photo.fingerprint] })]);
  const { offers } = await applyLearning(diary, photo);
  expect(offers).toHaveLength(3);
  expect(offers[0]).toMatchObject({ dish: { id: 'same' }, likely: false });
});

it('never compares fingerprints of different models', async () => {
  const photo = misnamed(1);
  await diary.dishes.put(aDish({ fingerprints: [photo.fingerprint] }));
  expect(await offersFor(photo)).toHaveLength(1);
  expect(await offersFor({ ...photo, fingerprint: { ...photo.fingerprint, model: 'next' } })).toEqual([]);
});

it('follows a dish through rename, merge and delete', async () => {
  const { dishId } = await log(curry(1), 'Friday special');
  const other = await log(curry(2), 'Leftovers');
  const nameFor = async (look) => (await applyLearning(diary, curry(look))).meal.name;
  expect(await nameFor(1)).toBe('Friday special');

  await editDish(diary, dishId, { name: 'Katsu' });
  expect(await nameFor(1)).toBe('Katsu');

  await mergeDishInto(diary, dishId, other.dishId);
  expect(await nameFor(1)).toBe('Leftovers');
  const unknownFood = (look) => recognized(look, { tofu: 100 }, 'Tofu');
  for (const look of [1, 2]) expect(await offersFor(unknownFood(look))).toEqual([['Leftovers', true]]);

  await deleteDish(diary, other.dishId);
  expect(await nameFor(1)).toBe('Curry');
  expect(await offersFor(curry(1))).toEqual([]);
});

it('forgets what a deleted meal taught', async () => {
  const { dishId } = await log(misnamed(2));
  const mistaken = withDish(startEdit(curry(1)), await diary.dishes.byId(dishId), diary.newId);
  const { id } = await log(withSize(mistaken, 2).meal);
  expect((await applyLearning(diary, curry(1))).changes).not.toEqual([]);

  await deleteMeal(diary, id);
  expect(await applyLearning(diary, curry(1))).toMatchObject({ changes: [], offers: [] });
});
