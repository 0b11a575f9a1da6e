import Scale from 'lucide-react-native/icons/weight';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useToday } from '../../platform/clock';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { AddButtons } from './add-buttons';
import { CalculatorOffer } from './calculator-offer';
import { DayView } from './day-view';
import { UnfinishedPhotos } from './unfinished-photos';

export function TodayScreen() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Screen
      kind="tab"
      title={t.common.today}
      subtitle={useFormat().date(today)}
      actions={
        <IconButton
          icon={Scale}
          color="onAwning"
          label={t.body.weight.title}
          onPress={() => navigation.navigate('Weight')}
        />
      }
      floating={<AddButtons />}
    >
      <DayView shownDate={today}>
        <UnfinishedPhotos today={today} />
        <CalculatorOffer />
      </DayView>
    </Screen>
  );
}
