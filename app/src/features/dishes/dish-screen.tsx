import type { Dish } from '@tracker/core/dishes/dish';
import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import Merge from 'lucide-react-native/icons/merge';
import Soup from 'lucide-react-native/icons/soup';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { usePickFoods } from '../../navigation/pick-foods';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { FavouriteButton } from '../../ui/favourite-button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { ItemList } from '../../ui/meal/item-list';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { DishSummary } from './dish-summary';
import { LogNow } from './log-now';
import { MergeSheet } from './merge-sheet';
import { useDishEditor } from './use-dish-editor';

export function DishScreen({ route }: ScreenProps<'Dish'>) {
  const t = useMessages().logging.dish;
  const stored = useLive(useDiary().dishes.byId(route.params.dishId));
  // A dish that was just deleted stays in view while the screen slides away.
  const [dish, setDish] = useState(stored);
  if (stored && stored !== dish) setDish(stored);

  if (dish) return <DishDetail dish={dish} />;
  return (
    <Screen title={t.title}>
      {stored === null ? <EmptyState icon={Soup} title={t.goneTitle} message={t.gone} /> : <Loading />}
    </Screen>
  );
}

function DishDetail({ dish }: { dish: Dish }) {
  const { common, logging: t } = useMessages();
  const pickFoods = usePickFoods();
  const editor = useDishEditor(dish);
  const [merging, setMerging] = useState(false);
  return (
    <Screen
      title={dish.name}
      actions={<FavouriteButton name={dish.name} favourite={dish.favourite} onChange={editor.setFavourite} />}
      footer={
        editor.hasChanges ? (
          <Button label={common.save} disabled={!editor.canSave} onPress={editor.save} />
        ) : (
          <LogNow dish={dish} />
        )
      }
    >
      <DishSummary dish={dish} items={editor.items} />
      <TextField
        label={common.name}
        value={editor.name}
        onChangeText={editor.setName}
        maxLength={MAX_NAME_LENGTH}
        error={editor.hasName ? undefined : t.nameNeeded}
      />
      <Section title={t.dish.standardPortion}>
        <ItemList items={editor.items} onChange={editor.setItems} pickFoods={pickFoods} />
      </Section>
      <List panel>
        <ListRow icon={Merge} title={t.dish.merge} onPress={() => setMerging(true)} />
        <ListRow
          icon={Trash}
          color="danger"
          title={t.dish.delete}
          detail={t.dish.deleteDetail}
          trailing={null}
          onPress={editor.remove}
        />
      </List>
      {merging && <MergeSheet dish={dish} onMerge={editor.mergeInto} onClose={() => setMerging(false)} />}
      {editor.guard}
    </Screen>
  );
}
