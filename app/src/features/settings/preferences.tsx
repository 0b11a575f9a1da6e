import { type Language, languageSchema } from '@tracker/core/settings/language';
import type { Settings } from '@tracker/core/settings/settings';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useDiary, useSettings } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import { Icon } from '../../ui/icon';
import { Row, Section, Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { LabelledChoice } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { useAttempt } from '../../ui/use-action';
import { useShareOfRow } from '../../ui/use-share-of-row';

const LANGUAGE_NAMES = { en: 'English', es: 'Español', de: 'Deutsch', fr: 'Français', zh: '中文' };

export function Preferences() {
  const share = useShareOfRow(130);
  const { messages, language: current } = useLocale();
  const { settings: t, common } = messages;
  const diary = useDiary();
  const attempt = useAttempt();
  const { volumeUnit, weightUnit, language } = useSettings();
  const [choosesLanguage, setChoosesLanguage] = useState(false);
  const change = (fields: Partial<Settings>) => attempt(() => diary.settings.update(fields));

  const languageRow = (option: Language | undefined) => (
    <ListRow
      key={option ?? 'device'}
      title={option ? LANGUAGE_NAMES[option] : t.deviceLanguage}
      trailing={option === language && <Icon glyph={Check} color="action" />}
      onPress={() => change({ language: option }).then(() => setChoosesLanguage(false))}
    />
  );

  return (
    <Section title={t.preferences}>
      <Stack gap="lg">
        <Row wrap gap="lg">
          <LabelledChoice
            label={t.volumeUnit}
            style={share}
            values={['ml', 'floz']}
            names={common.units}
            value={volumeUnit}
            onChange={(unit) => change({ volumeUnit: unit })}
          />
          <LabelledChoice
            label={t.weightUnit}
            style={share}
            values={['kg', 'lb']}
            names={common.units}
            value={weightUnit}
            onChange={(unit) => change({ weightUnit: unit })}
          />
        </Row>
        <List panel>
          <ListRow
            icon={Languages}
            title={t.language}
            value={LANGUAGE_NAMES[current]}
            onPress={() => setChoosesLanguage(true)}
          />
        </List>
      </Stack>
      {choosesLanguage && (
        <Sheet title={t.language} onClose={() => setChoosesLanguage(false)}>
          <List>{[undefined, ...languageSchema.options].map(languageRow)}</List>
        </Sheet>
      )}
    </Section>
  );
}
