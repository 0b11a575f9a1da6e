import type { Dish } from '@tracker/core/dishes/dish';
import { lastUsedFirst, NO_FILTER, passesFilter, searchDishes } from '@tracker/core/dishes/find-dishes';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Soup from 'lucide-react-native/icons/soup';
import { useDeferredValue, useState } from 'react';
import { FlatList } from 'react-native';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { Divider, Stack } from '../../ui/layout';
import { Screen, tabContent } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useColors } from '../../ui/theme';
import { DishFilters } from './dish-filters';
import { DishRow } from './dish-row';

export function DishesScreen() {
  const { common, logging: t } = useMessages();
  const navigation = useAppNavigation();
  const colors = useColors();
  const dishes = useLive(useDiary().dishes.all());
  const hasDishes = dishes !== undefined && dishes.length > 0;
  return (
    <Screen
      kind="tab"
      title={common.tabs.Dishes}
      subtitle={hasDishes ? t.dishes.count(dishes.length) : undefined}
      scroll={!hasDishes}
      actions={
        <Button
          compact
          variant="secondary"
          style={{ borderWidth: 1, borderColor: colors.onAwningMuted }}
          icon={NotebookPen}
          label={t.myFoods.title}
          onPress={() => navigation.navigate('MyFoods')}
        />
      }
    >
      {!dishes && <Loading />}
      {hasDishes && <DishList dishes={lastUsedFirst(dishes)} />}
      {dishes?.length === 0 && (
        <EmptyState icon={Soup} title={t.dishes.emptyTitle} message={t.dishes.empty}>
          <Button label={t.dishes.addMeal} onPress={() => navigation.navigate('FoodSearch')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function DishList({ dishes }: { dishes: readonly Dish[] }) {
  const t = useMessages().logging.dishes;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const sought = useDeferredValue(query);
  const found = searchDishes(dishes, sought).filter((dish) => passesFilter(dish, filter));

  const showAll = () => {
    setQuery('');
    setFilter(NO_FILTER);
  };

  return (
    <FlatList
      data={found}
      keyExtractor={(dish) => dish.id}
      renderItem={({ item }) => <DishRow dish={item} />}
      ItemSeparatorComponent={Divider}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tabContent}
      ListHeaderComponent={
        <Stack gap="xs">
          <SearchField label={t.search} value={query} onChangeText={setQuery} />
          <DishFilters filter={filter} onChange={setFilter} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t.noMatchTitle} message={t.noMatch}>
          <Button variant="secondary" label={t.showAll} onPress={showAll} />
        </EmptyState>
      }
    />
  );
}
