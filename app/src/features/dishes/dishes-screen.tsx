import { useMessages } from '../../i18n/locale';
import { Loading } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function DishesScreen() {
  return (
    <Screen kind="tab" title={useMessages().common.tabs.Dishes}>
      <Loading />
    </Screen>
  );
}
