import type { Dish } from '@tracker/core/dishes/dish';
import type { DishOffer } from '@tracker/core/learning/dish-offers';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Panel, Row, Stack } from '../../ui/layout';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { DishChips } from './dish-chips';

interface SavedDishBannerProps {
  offers: readonly DishOffer[];
  usedId: string | undefined;
  onUse: (dish: Dish) => void;
  onUndo: () => void;
}

/** A likely dish gets the banner, with its runners-up beneath; a mere resemblance gets only quiet chips. */
export function SavedDishBanner({ offers, usedId, onUse, onUndo }: SavedDishBannerProps) {
  const { messages, format } = useLocale();
  const t = messages.photo.review;
  const used = offers.find(({ dish }) => dish.id === usedId);
  const shown = used ?? offers.find(({ likely }) => likely);
  if (!shown) return <DishChips label={t.yourDishes} offers={offers} onUse={onUse} />;

  const { dish } = shown;
  return (
    <Panel color="actionTint" gap="xs" style={styles.banner}>
      <Row wrap gap="md" justify="flex-end">
        <Row gap="md" style={styles.dish}>
          <PhotoTile photoPath={dish.photoPath} mealType={dish.mealTypes[0]} size={48} />
          <Stack grow role="status">
            <Text variant="label" numberOfLines={5}>
              {used ? t.usingDish(dish.name) : t.looksLike(dish.name)}
            </Text>
            <Text variant="caption" color="muted">
              {format.kcal(mealTotals(dish.items).kcal)}
            </Text>
          </Stack>
        </Row>
        {used ? (
          <Button
            compact
            variant="plain"
            label={messages.common.undo}
            spokenLabel={t.stopUsingDish}
            onPress={onUndo}
          />
        ) : (
          <Button compact label={t.takeSaved} onPress={() => onUse(dish)} />
        )}
      </Row>
      <DishChips
        label={messages.photo.items.or}
        offers={offers.filter((offer) => offer !== shown)}
        onUse={onUse}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: space.md, overflow: 'hidden' },
  dish: { flexGrow: 1, flexBasis: 160 },
});
