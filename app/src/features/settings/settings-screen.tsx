import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Import from 'lucide-react-native/icons/import';
import Milk from 'lucide-react-native/icons/milk';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Server from 'lucide-react-native/icons/server';
import Target from 'lucide-react-native/icons/target';
import Weight from 'lucide-react-native/icons/weight';
import { useDiary, useSettings } from '../../data/diary-context';
import { useTargets } from '../../data/use-targets';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Section, Stack } from '../../ui/layout';
import { List, ListRow, SwitchRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Preferences } from './preferences';

export function SettingsScreen() {
  const { settings: t, common, body } = useMessages();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const diary = useDiary();
  const { reminders, openFoodFacts } = useSettings();
  const targets = useTargets();
  return (
    <Screen kind="tab" title={common.tabs.Settings}>
      <Section title={t.goals}>
        <List panel>
          <ListRow
            icon={Target}
            title={t.targets.title}
            detail={targets && `${format.kcal(targets.kcal)} · ${format.volume(targets.waterMl)}`}
            onPress={() => navigate('Targets')}
          />
          <ListRow icon={Weight} title={body.weight.title} onPress={() => navigate('Weight')} />
          <ListRow
            icon={Bell}
            title={t.reminders.title}
            value={reminders.enabled ? t.on : t.off}
            onPress={() => navigate('Reminders')}
          />
          <ListRow icon={Milk} title={t.containers.title} onPress={() => navigate('Containers')} />
        </List>
      </Section>
      <Preferences />
      <Section title={t.dataAndPrivacy}>
        <List panel>
          <ListRow
            icon={Database}
            title={t.yourData}
            detail={t.yourDataDetail}
            onPress={() => navigate('Backup')}
          />
          <ListRow icon={Import} title={t.importing} onPress={() => navigate('Import')} />
          <ListRow icon={Server} title={t.server} onPress={() => navigate('Server')} />
          <SwitchRow
            icon={ScanBarcode}
            title={t.openFoodFacts}
            detail={t.openFoodFactsDetail}
            value={openFoodFacts}
            onChange={(allowed) => diary.settings.update({ openFoodFacts: allowed })}
          />
        </List>
      </Section>
      <Stack gap="sm">
        <Text variant="caption" color="muted">
          {t.privacy}
        </Text>
        <Text variant="caption" color="muted">
          {t.credit}
        </Text>
      </Stack>
    </Screen>
  );
}
