import { ownFoods, searchSavedFoods } from '@tracker/core/logging/find-foods';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { setFoodFavourite } from '../../data/actions/edit-foods';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { EmptyState, Loading } from '../../ui/empty-state';
import { FavouriteButton } from '../../ui/favourite-button';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen, screenContent } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { NewFoodButtons } from './new-food-buttons';
import { useOwnFoodRoutes } from './own-foods';
import { useFoodDetail } from './use-food-detail';

export function MyFoodsScreen() {
  const t = useMessages().logging.myFoods;
  const diary = useDiary();
  const { edit } = useOwnFoodRoutes();
  const detailOf = useFoodDetail();
  const [query, setQuery] = useState('');
  const saved = useLive(diary.foods.all());
  const own = saved && ownFoods(saved);

  const empty = own?.length ? (
    <EmptyState icon={NotebookPen} title={t.noMatchTitle} message={t.noMatch} />
  ) : (
    <EmptyState icon={NotebookPen} title={t.emptyTitle} message={t.empty} />
  );

  return (
    <Screen title={t.title} scroll={false} footer={<NewFoodButtons />}>
      <FlatList
        data={own && searchSavedFoods(own, query)}
        keyExtractor={(food) => food.foodRef}
        renderItem={({ item: food }) => (
          <ListRow
            title={food.name}
            detail={detailOf(food)}
            onPress={() => edit(food)}
            trailing={
              <FavouriteButton
                name={food.name}
                favourite={food.favourite}
                onChange={(favourite) => setFoodFavourite(diary, food, favourite)}
              />
            }
          />
        )}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContent}
        ListHeaderComponent={
          own?.length ? <SearchField label={t.search} value={query} onChangeText={setQuery} /> : undefined
        }
        ListEmptyComponent={own ? empty : <Loading />}
      />
    </Screen>
  );
}
