import { localDateSchema, shiftDate } from '@tracker/core/time/local-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormat, useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../platform/clock';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { AddButtons } from './add-buttons';
import { DayView } from './day-view';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>) {
  const t = useMessages();
  const format = useFormat();
  const today = useToday();
  const date = localDateSchema.catch(today).parse(route.params?.date);
  const step = (days: number) => navigation.setParams({ date: shiftDate(date, days) });
  return (
    <Screen
      title={format.date(date, 'short')}
      subtitle={date.slice(0, 4)}
      actions={
        <>
          <IconButton icon={ChevronLeft} label={t.today.previousDay} onPress={() => step(-1)} />
          <IconButton
            icon={ChevronRight}
            label={t.today.nextDay}
            onPress={() => step(1)}
            disabled={date >= today}
          />
        </>
      }
      floating={<AddButtons date={date} />}
    >
      <DayView shownDate={date} date={date} />
    </Screen>
  );
}
