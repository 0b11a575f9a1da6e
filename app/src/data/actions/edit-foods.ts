import type { Food } from '@tracker/core/foods/food';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import { toTimestamp } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';
import { undoably } from './undoably';

const unused = () => ({ favourite: false, timesUsed: 0, updatedAt: toTimestamp(new Date()) });

/** Creates or edits a food of the user's own. Meals and dishes that hold it keep the figures they had. */
export const saveOwnFood = (diary: Diary, food: Food & Pick<SavedFood, 'recipe'>) =>
  diary.transact(async (tx) => {
    const before = await tx.foods.byId(food.foodRef);
    const fresh = unused();
    const sameServing = before?.portions[0]?.grams === food.portions[0]?.grams;
    const saved: SavedFood = {
      kind: food.recipe ? 'recipe' : 'custom',
      ...fresh,
      ...before,
      ...food,
      lastGrams: sameServing ? before?.lastGrams : undefined,
      updatedAt: fresh.updatedAt,
    };
    tx.foods.put(saved);
    return saved;
  });

export const setFoodFavourite = (diary: Diary, food: Food, favourite: boolean) =>
  diary.transact(async (tx) => {
    const saved = (await tx.foods.byId(food.foodRef)) ?? { kind: 'reference' as const, ...food, ...unused() };
    tx.foods.put({ ...saved, favourite });
  });

export const deleteFood = (diary: Diary, foodRef: string) =>
  undoably(diary, (tx) => tx.foods.remove(foodRef));
