import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useFormat, useMessages } from '../../i18n/locale';
import { Section } from '../../ui/layout';
import { MealRow } from './meal-row';

/** A photo that counts toward no day yet stays in sight after its own day has passed. */
export function UnfinishedPhotos({ today }: { today: string }) {
  const t = useMessages();
  const format = useFormat();
  const meals = useLive(useDiary().meals.withStatus('draft', 'pending', 'failed'))?.filter(
    (meal) => meal.localDate !== today,
  );
  if (!meals?.length) return null;
  return (
    <Section title={t.today.unfinished}>
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} when={format.date(meal.localDate, 'short')} />
      ))}
    </Section>
  );
}
