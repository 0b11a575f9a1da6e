import type { SavedFood } from '@tracker/core/foods/saved-food';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useOwnFoodRoutes } from './own-foods';

export function NewFoodButtons({ onCreated }: { onCreated?: (food: SavedFood) => void }) {
  const t = useMessages().logging.myFoods;
  const { createFood, createRecipe } = useOwnFoodRoutes();
  const create = (open: typeof createRecipe) => void open().then((food) => food && onCreated?.(food));
  return (
    <Row wrap>
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label={t.newFood}
        onPress={() => create(createFood)}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        icon={ChefHat}
        label={t.newRecipe}
        onPress={() => create(createRecipe)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
