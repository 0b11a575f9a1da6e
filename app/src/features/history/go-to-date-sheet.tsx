import { shiftDate } from '@tracker/core/time/local-time';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useToday } from '../../platform/clock';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/date-time-field';
import { Sheet } from '../../ui/sheet';

/** The way to a day years back, or to one with nothing logged yet. */
export function GoToDateSheet({ onClose }: { onClose: () => void }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const [date, setDate] = useState(shiftDate(useToday(), -1));
  const open = () => {
    onClose();
    navigation.navigate('Day', { date });
  };
  return (
    <Sheet title={t.history.goToDate} onClose={onClose}>
      <DateTimeField mode="date" label={t.common.date} value={date} onChange={setDate} />
      <Button label={t.history.open} onPress={open} />
    </Sheet>
  );
}
