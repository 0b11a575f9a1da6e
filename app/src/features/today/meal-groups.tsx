import type { Meal } from '@tracker/core/meals/meal';
import { mealTypeSchema } from '@tracker/core/meals/meal-time';
import { dayTotals } from '@tracker/core/nutrition/totals';
import Plus from 'lucide-react-native/icons/plus';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { Row, Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MealRow } from './meal-row';

export function MealGroups({ meals, date }: { meals: readonly Meal[]; date?: string }) {
  const t = useMessages();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Stack gap="md">
      {mealTypeSchema.options.map((mealType) => {
        const group = meals.filter((meal) => meal.mealType === mealType);
        if (group.length === 0) return null;
        const title = t.common.mealType[mealType];
        const { kcal } = dayTotals(group, []).nutrients;
        const aside = (
          <Row gap="xs">
            {group.length > 1 && kcal !== undefined && (
              <Text variant="label" color="muted">
                {format.kcal(kcal)}
              </Text>
            )}
            <IconButton
              icon={Plus}
              color="action"
              label={t.today.addTo(title)}
              onPress={() => navigation.navigate('FoodSearch', { mealType, ...(date && { date }) })}
            />
          </Row>
        );
        return (
          <Section key={mealType} title={title} aside={aside}>
            {group.map((meal) => (
              <MealRow key={meal.id} meal={meal} when={format.time(meal.eatenAt)} />
            ))}
          </Section>
        );
      })}
    </Stack>
  );
}
