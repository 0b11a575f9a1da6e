import type { Dish } from '@tracker/core/dishes/dish';
import type { DishOffer } from '@tracker/core/learning/dish-offers';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Chip, ChipRow } from '../../ui/chip';
import { Text } from '../../ui/text';

interface DishChipsProps {
  label: string;
  offers: readonly DishOffer[];
  onUse: (dish: Dish) => void;
}

export function DishChips({ label, offers, onUse }: DishChipsProps) {
  const t = useMessages().photo.review;
  if (offers.length === 0) return null;
  return (
    <ChipRow>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      {offers.map(({ dish }) => (
        <Chip
          key={dish.id}
          label={dish.name}
          spokenLabel={t.takeDish(dish.name)}
          onPress={() => onUse(dish)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ label: { alignSelf: 'center' } });
