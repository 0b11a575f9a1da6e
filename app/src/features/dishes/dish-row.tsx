import type { Dish } from '@tracker/core/dishes/dish';
import { mealTotals } from '@tracker/core/nutrition/totals';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDishHistory } from './use-dish-history';
import { useLogDish } from './use-log-dish';

export function DishRow({ dish }: { dish: Dish }) {
  const { messages: t, format } = useLocale();
  const navigation = useAppNavigation();
  const log = useLogDish();
  const history = useDishHistory(dish);
  const kcal = format.kcal(mealTotals(dish.items).kcal);
  return (
    <Row>
      <Touchable
        label={`${dish.name}, ${kcal}, ${history}`}
        onPress={() => navigation.navigate('Dish', { dishId: dish.id })}
        style={styles.main}
      >
        <Row gap="md">
          <PhotoTile photoPath={dish.photoPath} mealType={dish.mealTypes[0]} size={64} />
          <Stack grow>
            <Text variant="strong" numberOfLines={2}>
              {dish.name}
            </Text>
            <Row gap="xs">
              <Text variant="label">{kcal}</Text>
              {dish.favourite && <Icon glyph={Star} color="action" size={14} />}
            </Row>
            <Text variant="caption" color="muted">
              {history}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      <IconButton
        icon={Plus}
        color="action"
        fill="actionTint"
        label={t.logging.log(dish.name)}
        onPress={() => log(dish)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1, minWidth: 0, paddingVertical: space.md } });
