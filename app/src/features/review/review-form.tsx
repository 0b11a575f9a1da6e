import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import { useState } from 'react';
import type { Learned } from '../../data/actions/apply-learning';
import { useMessages } from '../../i18n/locale';
import { usePickFoods } from '../../navigation/pick-foods';
import { Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { ItemList } from '../../ui/meal/item-list';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { MealSummary } from '../../ui/meal/meal-summary';
import { PortionPicker } from '../../ui/meal/portion-picker';
import { SaveMealButton } from '../../ui/meal/save-meal-button';
import { useWhenText } from '../../ui/meal/use-when-text';
import { WhenFields } from '../../ui/meal/when-fields';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useAttempt } from '../../ui/use-action';
import { DiscardButton } from '../../ui/meal/discard-button';
import { ExtraChips } from './extra-chips';
import { HintForm } from './hint-form';
import { PersonalizedNote } from './personalized-note';
import type { ReviewProps } from './review-props';
import { SavedDishBanner } from './saved-dish-banner';
import { SizeStepper } from './size-stepper';
import { useReview } from './use-review';

export function ReviewForm({
  meal: recognized,
  learned,
  photoUri,
  leaveAfter,
}: ReviewProps & { learned: Learned }) {
  const t = useMessages().photo.review;
  const pickFoods = usePickFoods();
  const review = useReview(recognized, learned, leaveAfter);
  const { meal, edit } = review;
  const { recognition, setback } = recognized;

  return (
    <Screen
      kind="modal"
      title={t.title}
      subtitle={useWhenText(meal)}
      actions={<DiscardButton mealId={meal.id} leaveAfter={review.finish} />}
      footer={<SaveMealButton items={meal.items} onPress={review.save} />}
    >
      <Stack gap="md">
        <MealPhoto uri={photoUri} />
        {setback && setback !== 'cancelled' && (
          <Notice tone="caution" title={t.setbacks[setback].title} message={t.secondTryFailed} />
        )}
        <MealSummary meal={meal} onName={review.setName} />
        {recognition && (
          <SavedDishBanner
            offers={learned.offers}
            usedId={meal.dishId}
            onUse={review.takeDish}
            onUndo={review.dropDish}
          />
        )}
        {review.isPersonalized && (
          <PersonalizedNote
            changes={learned.changes}
            items={learned.meal.items}
            onUndo={review.undoPersonalization}
          />
        )}
        {meal.dishId ? (
          <PortionPicker value={edit.size} onChange={review.setPortions} />
        ) : (
          <SizeStepper size={edit.size} onChange={review.setSize} />
        )}
        <ItemList
          items={meal.items}
          onChange={review.setItems}
          pickFoods={pickFoods}
          recognized={recognition?.items}
        />
      </Stack>
      <ExtraChips onAdd={review.addExtra} />
      {recognition && <LookAgain onSend={review.lookAgain} />}
      <WhenFields meal={meal} onChange={review.setWhen} />
      {review.guard}
    </Screen>
  );
}

function LookAgain({ onSend }: { onSend: (hint: string) => Promise<unknown> }) {
  const t = useMessages().photo.review;
  const attempt = useAttempt();
  const [asking, setAsking] = useState(false);
  const send = (hint: string) => {
    setAsking(false);
    void attempt(() => onSend(hint));
  };
  return (
    <>
      <List panel>
        <ListRow icon={MessageCircleMore} title={t.wrongMeal} onPress={() => setAsking(true)} />
      </List>
      {asking && (
        <Sheet title={t.wrongMeal} onClose={() => setAsking(false)}>
          <HintForm autoFocus onSend={send} />
        </Sheet>
      )}
    </>
  );
}
