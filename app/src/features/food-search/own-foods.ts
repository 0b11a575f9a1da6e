import type { SavedFood } from '@tracker/core/foods/saved-food';
import { deleteFood, saveOwnFood } from '../../data/actions/edit-foods';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { createReplies, useReply } from '../../navigation/replies';
import { useAppNavigation } from '../../navigation/routes';
import { useDiscardGuard } from '../../ui/discard-guard';
import { showToast } from '../../ui/toast-store';

const createdFoods = createReplies<SavedFood>();

/** Opens the editors of own foods. Creating one resolves with it, or with nothing if the user gave up. */
export function useOwnFoodRoutes() {
  const navigation = useAppNavigation();
  return {
    createFood: (name?: string) =>
      createdFoods.ask((replyTo) => navigation.push('CustomFood', { name, replyTo })),
    createRecipe: () => createdFoods.ask((replyTo) => navigation.push('Recipe', { replyTo })),
    edit: ({ recipe, foodRef }: SavedFood) => navigation.push(recipe ? 'Recipe' : 'CustomFood', { foodRef }),
  };
}

/** What the food editor and the recipe editor do alike: save or delete, then leave. */
export function useOwnFoodEditor({ hasChanges, replyTo }: { hasChanges: boolean; replyTo?: string }) {
  const t = useMessages().logging;
  const diary = useDiary();
  const navigation = useAppNavigation();
  const reply = useReply(createdFoods, replyTo);
  const { guard, release } = useDiscardGuard(hasChanges);

  function leave() {
    release();
    navigation.goBack();
  }

  return {
    guard,
    save: async (food: Parameters<typeof saveOwnFood>[1]) => {
      reply(await saveOwnFood(diary, food));
      leave();
    },
    remove: async ({ foodRef, name }: SavedFood) => {
      const { undo } = await deleteFood(diary, foodRef);
      leave();
      showToast({ message: t.deleted(name), undo });
    },
  };
}
