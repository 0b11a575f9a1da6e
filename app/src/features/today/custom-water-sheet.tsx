import { zodResolver } from '@hookform/resolvers/zod';
import { WATER_ENTRY_ML, waterEntrySchema } from '@tracker/core/water/water-entry';
import Coffee from 'lucide-react-native/icons/coffee';
import Milk from 'lucide-react-native/icons/milk';
import { useForm } from 'react-hook-form';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { FormMeasure } from '../../ui/form-measure';
import { List, ListRow } from '../../ui/list-row';
import { useVolumeMeasure } from '../../ui/measure-field';
import { Sheet } from '../../ui/sheet';
import { useAction } from '../../ui/use-action';
import { useLogWater } from '../../ui/use-log-water';

const resolver = zodResolver(waterEntrySchema.pick({ volumeMl: true }));

export function CustomWaterSheet({ date, onClose }: { date?: string; onClose: () => void }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const logWater = useLogWater();
  const measure = useVolumeMeasure(WATER_ENTRY_ML);
  const { control, handleSubmit } = useForm({ resolver });
  const { run: add } = useAction(
    handleSubmit(async ({ volumeMl }) => {
      await logWater(volumeMl, { date });
      onClose();
    }),
  );
  const leaveFor = (open: () => void) => () => {
    onClose();
    open();
  };
  return (
    <Sheet title={t.today.water.custom} onClose={onClose}>
      <FormMeasure
        autoFocus
        control={control}
        name="volumeMl"
        label={t.today.water.amount}
        measure={measure}
        onSubmitEditing={add}
      />
      <Button label={t.common.add} onPress={add} />
      <List>
        <ListRow
          icon={Coffee}
          title={t.today.water.otherDrink}
          detail={t.today.water.otherDrinkDetail}
          onPress={leaveFor(() => navigation.navigate('FoodSearch', { drinks: true, ...(date && { date }) }))}
        />
        <ListRow
          icon={Milk}
          title={t.settings.containers.title}
          onPress={leaveFor(() => navigation.navigate('Containers'))}
        />
      </List>
    </Sheet>
  );
}
