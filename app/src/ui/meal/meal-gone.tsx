import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMessages } from '../../i18n/locale';
import { Button } from '../button';
import { EmptyState } from '../empty-state';

/** For an old link or the browser's history. */
export function MealGone() {
  const t = useMessages();
  const navigation = useNavigation();
  return (
    <EmptyState icon={SearchX} title={t.photo.meal.goneTitle} message={t.photo.meal.gone}>
      <Button variant="secondary" label={t.common.back} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
