import type { Dish } from '@tracker/core/dishes/dish';
import { startingGrams } from '@tracker/core/logging/plate';
import { mealTotals } from '@tracker/core/nutrition/totals';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useLocale, useMessages } from '../../i18n/locale';
import { useAmountText } from '../../i18n/use-amount-text';
import { Chip, ChipRow } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction, useAttempt } from '../../ui/use-action';
import { CopyDayButton, useDayToCopy } from './suggestions-copy-day';
import { useSuggestions } from './suggestions-state';

const SHOWN = { dishes: 6, foods: 10 };

/** Usual meals and recent foods, each logged to `date` in one tap. A new user sees nothing. */
export function Suggestions({ date }: { date: string }) {
  const t = useMessages().logging;
  const attempt = useAttempt();
  const { measure } = useAmountText();
  const { dishes, foods, eaten, addDish, addFood } = useSuggestions(date);
  const dayToCopy = useDayToCopy(date);
  if (dishes.length === 0 && foods.length === 0 && !dayToCopy) return null;

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="heading" level={2} style={styles.title}>
          {t.suggestions.title}
        </Text>
        {dayToCopy && <CopyDayButton {...dayToCopy} />}
      </Row>
      {dishes.length > 0 && (
        <ChipRow>
          {dishes.slice(0, SHOWN.dishes).map((dish) => (
            <UsualMeal key={dish.id} dish={dish} logged={eaten.has(dish.id)} onPress={() => addDish(dish)} />
          ))}
        </ChipRow>
      )}
      {foods.length > 0 && (
        <ChipRow>
          {foods.slice(0, SHOWN.foods).map((food) => {
            const label = `${food.name} · ${measure(food, startingGrams(food))}`;
            return (
              <Chip
                key={food.foodRef}
                icon={eaten.has(food.foodRef) ? Check : Plus}
                label={label}
                spokenLabel={t.log(label)}
                onPress={() => attempt(() => addFood(food))}
              />
            );
          })}
        </ChipRow>
      )}
    </Stack>
  );
}

function UsualMeal({ dish, logged, onPress }: { dish: Dish; logged: boolean; onPress: () => Promise<void> }) {
  const { messages: t, format } = useLocale();
  const colors = useColors();
  const { run } = useAction(onPress);
  const kcal = format.kcal(mealTotals(dish.items).kcal);
  return (
    <Touchable
      label={t.logging.log(`${dish.name} · ${kcal}`)}
      onPress={run}
      style={[styles.meal, { borderColor: colors.line }]}
    >
      <Row>
        <PhotoTile photoPath={dish.photoPath} mealType={dish.mealTypes[0]} size={44} />
        <Stack style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {dish.name}
          </Text>
          <Text variant="caption" color="muted">
            {kcal}
          </Text>
        </Stack>
        <Icon glyph={logged ? Check : Plus} color="action" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meal: { padding: space.xs, paddingRight: space.md, borderRadius: radius.md, borderWidth: 1 },
  title: { flexShrink: 1 },
  words: { maxWidth: 168 },
});
