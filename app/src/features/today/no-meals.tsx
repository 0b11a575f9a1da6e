import Utensils from 'lucide-react-native/icons/utensils';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';

export function NoMeals({ date, isToday }: { date?: string; isToday: boolean }) {
  const { today: t } = useMessages();
  const navigation = useAppNavigation();
  const target = date ? { date } : undefined;
  return (
    <EmptyState
      icon={Utensils}
      title={isToday ? t.emptyTitle : t.emptyPastTitle}
      message={isToday ? t.emptyMessage : t.emptyPastMessage}
    >
      <Row wrap justify="center">
        <Button
          compact
          variant="secondary"
          label={t.takePhoto}
          onPress={() => navigation.navigate('Capture', target)}
        />
        <Button
          compact
          variant="secondary"
          label={t.addManually}
          onPress={() => navigation.navigate('FoodSearch', target)}
        />
      </Row>
    </EmptyState>
  );
}
