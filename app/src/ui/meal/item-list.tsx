import { alternativesOf, asEdited, replaceItem, swappedFor } from '@tracker/core/meals/correct-items';
import type { MealItem } from '@tracker/core/meals/meal-item';
import type { RecognizedItem } from '@tracker/core/recognition/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Button } from '../button';
import { Row, Stack } from '../layout';
import { List } from '../list-row';
import { Text } from '../text';
import { useAttempt } from '../use-action';
import { ItemRow } from './item-row';
import { ItemSheet } from './item-sheet';

export type PickFoods = (options?: { query?: string; single?: boolean }) => Promise<MealItem[]>;

interface ItemListProps {
  items: readonly MealItem[];
  /** The items may hold an amount that was mistyped: ask `canSaveItems` before storing them. */
  onChange: (items: MealItem[]) => void;
  pickFoods: PickFoods;
  /** While a reply is under review: shows its confidence and its other guesses. */
  recognized?: readonly RecognizedItem[];
}

/** The foods of a meal, dish or recipe, to weigh, rename, replace, remove and add to. */
export function ItemList({ items, onChange, pickFoods, recognized }: ItemListProps) {
  const t = useMessages().photo.items;
  const attempt = useAttempt();
  const [open, setOpen] = useState<MealItem>();
  const [removed, setRemoved] = useState<{ item: MealItem; index: number; left: readonly MealItem[] }>();
  const replace = (item: MealItem, others: MealItem[]) => onChange(replaceItem(items, item.id, others));

  const remove = (item: MealItem) => {
    const left = replaceItem(items, item.id, []);
    setRemoved({ item, index: items.indexOf(item), left });
    onChange(left);
  };

  const add = async () => {
    const picked = await pickFoods();
    if (picked.length > 0) onChange([...items, ...picked.map(asEdited)]);
  };

  const swap = async (item: MealItem) => {
    setOpen(undefined);
    const [first, ...rest] = await pickFoods({ single: true });
    if (first) replace(item, [swappedFor(item, first), ...rest.map(asEdited)]);
  };

  const rows = items.map((item) => (
    <ItemRow
      key={item.id}
      item={item}
      confidence={recognized && item.confidence}
      alternatives={alternativesOf(item, recognized ?? [])}
      onChange={(changed) => replace(item, [changed])}
      onOpen={() => setOpen(item)}
      onRemove={() => remove(item)}
    />
  ));
  // Undo stays in the row's own place until the next change, which it could otherwise wipe out.
  const undoRow = removed?.left === items && (
    <RemovedRow
      key="removed"
      name={removed.item.name}
      onUndo={() => onChange(insertAt(items, removed.index, removed.item))}
    />
  );

  return (
    <Stack gap="sm">
      <List>{insertAt(rows, removed?.index ?? 0, undoRow)}</List>
      {items.length === 0 && <Text color="muted">{t.empty}</Text>}
      <Button variant="secondary" icon={Plus} label={t.add} onPress={() => void attempt(add)} />
      {open && (
        <ItemSheet
          item={open}
          onSwap={() => swap(open)}
          onDone={(others) => {
            setOpen(undefined);
            if (others[0] !== open) replace(open, others);
          }}
        />
      )}
    </Stack>
  );
}

const insertAt = <A, B>(list: readonly A[], index: number, entry: B) => [
  ...list.slice(0, index),
  entry,
  ...list.slice(index),
];

function RemovedRow({ name, onUndo }: { name: string; onUndo: () => void }) {
  const t = useMessages();
  return (
    <Row style={styles.removed}>
      <Text color="muted" role="status" numberOfLines={1} style={styles.grow}>
        {t.photo.items.removed(name)}
      </Text>
      <Button compact variant="plain" label={t.common.undo} onPress={onUndo} />
    </Row>
  );
}

const styles = StyleSheet.create({ removed: { minHeight: 56 }, grow: { flex: 1 } });
