import Target from 'lucide-react-native/icons/target';
import X from 'lucide-react-native/icons/x';
import { useDiary, useSettings } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { List, ListRow } from '../../ui/list-row';

/** Shown until the user sets targets or waves it away. */
export function CalculatorOffer() {
  const { calculator: t } = useMessages().today;
  const navigation = useAppNavigation();
  const diary = useDiary();
  const { calculatorDismissed } = useSettings();
  const goalCount = useLive(diary.goals.count());
  if (calculatorDismissed || goalCount !== 0) return null;
  const dismiss = (
    <IconButton
      icon={X}
      color="muted"
      label={t.dismiss}
      onPress={() => diary.settings.update({ calculatorDismissed: true })}
    />
  );
  return (
    <List panel>
      <ListRow
        icon={Target}
        title={t.title}
        detail={t.detail}
        trailing={dismiss}
        onPress={() => navigation.navigate('Calculator')}
      />
    </List>
  );
}
