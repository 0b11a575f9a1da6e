import { sortedBy } from '@tracker/core/dishes/find-dishes';
import { knownFood } from '@tracker/core/logging/find-foods';
import { itemsOf, type PlateEntry } from '@tracker/core/logging/plate';
import { nameOfEntry } from '@tracker/core/logging/plate-meal';
import { mealTotals } from '@tracker/core/nutrition/totals';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { setFoodFavourite } from '../../data/actions/edit-foods';
import { useDiary } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import { IconButton } from '../../ui/button';
import { FavouriteButton } from '../../ui/favourite-button';
import { Row, Stack } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { MacroLine } from '../../ui/macro-line';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { DishAmount, FoodAmount } from './plate-amount';
import type { Finder } from './use-finder';

interface PlateListProps {
  finder: Finder;
  /** The keyboard's return key, after an amount. */
  onNext: () => void;
}

/** The food just chosen comes first, so that the amount being asked for is never under the keyboard. */
export function PlateList({ finder, onNext }: PlateListProps) {
  const entries = sortedBy(finder.plate, ({ key }) => Number(key === finder.focusKey));
  return (
    <List>
      {entries.map((entry) => (
        <PlateRow key={entry.key} entry={entry} finder={finder} onNext={onNext} />
      ))}
    </List>
  );
}

function PlateRow({ entry, finder, onNext }: PlateListProps & { entry: PlateEntry }) {
  const { messages: t, format } = useLocale();
  const diary = useDiary();
  const name = nameOfEntry(entry);
  const totals = mealTotals(itemsOf(entry));
  const amount = { autoFocus: finder.focusKey === entry.key, onChange: finder.update, onNext };
  return (
    <Stack gap="sm" role="group" aria-label={name} style={styles.row}>
      <Row style={styles.top}>
        <Stack grow>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
        </Stack>
        {entry.kind === 'food' && (
          <FavouriteButton
            name={name}
            favourite={knownFood(entry.food, finder.pantry).favourite === true}
            onChange={(favourite) => setFoodFavourite(diary, entry.food, favourite)}
          />
        )}
        <IconButton
          icon={X}
          color="muted"
          label={t.logging.search.takeOff(name)}
          onPress={() => finder.remove(entry.key)}
        />
      </Row>
      <Row wrap style={styles.figures}>
        <Text variant="label">{format.kcal(totals.kcal)}</Text>
        <MacroLine nutrients={totals} digits={0} />
      </Row>
      {entry.kind === 'food' && <FoodAmount entry={entry} {...amount} />}
      {entry.kind === 'dish' && <DishAmount entry={entry} {...amount} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.xs, paddingBottom: space.md },
  top: { gap: 0, marginRight: -space.sm },
  figures: { marginTop: -space.md },
});
