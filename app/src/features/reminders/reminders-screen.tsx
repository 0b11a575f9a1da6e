import { windowMinutes } from '@tracker/core/reminders/window';
import {
  REMINDER_INTERVAL_MIN,
  type ReminderSettings,
  reminderSettingsSchema,
} from '@tracker/core/settings/settings';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useDiary, useSettings } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { notifications } from '../../platform/notifications';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/date-time-field';
import { Row, Stack } from '../../ui/layout';
import { List, SwitchRow } from '../../ui/list-row';
import { MeasureField } from '../../ui/measure-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/use-action';
import { useShareOfRow } from '../../ui/use-share-of-row';

const onWeb = Platform.OS === 'web';

/** Each valid change is stored at once. */
export function RemindersScreen() {
  const share = useShareOfRow(150);
  const { reminders: t } = useMessages().settings;
  const diary = useDiary();
  const attempt = useAttempt();
  const { reminders } = useSettings();
  const [denied, setDenied] = useState(false);
  const [interval, setTypedInterval] = useState<number | undefined>(reminders.intervalMin);
  const [window, setWindow] = useState({
    windowStart: reminders.windowStart,
    windowEnd: reminders.windowEnd,
  });
  const isValidInterval = (minutes?: number) =>
    reminderSettingsSchema.shape.intervalMin.unwrap().safeParse(minutes).success;

  const change = (fields: Partial<ReminderSettings>) =>
    attempt(() => diary.settings.update((current) => ({ reminders: { ...current.reminders, ...fields } })));

  async function switchTo(wanted: boolean) {
    const enabled = wanted && (await notifications.requestPermission());
    setDenied(wanted && !enabled);
    await change({ enabled });
  }

  function changeInterval(intervalMin: number | undefined) {
    setTypedInterval(intervalMin);
    if (isValidInterval(intervalMin)) void change({ intervalMin });
  }

  function changeWindow(edge: Partial<typeof window>) {
    setWindow({ ...window, ...edge });
    void change(edge);
  }

  return (
    <Screen title={t.title}>
      <List panel>
        <SwitchRow
          icon={Bell}
          title={t.enable}
          detail={onWeb ? t.webNote : undefined}
          value={reminders.enabled}
          onChange={switchTo}
        />
      </List>
      {denied && (
        <Notice tone="caution" title={t.deniedTitle} message={onWeb ? t.deniedWeb : t.denied}>
          {!onWeb && <Button compact label={t.openSettings} onPress={() => Linking.openSettings()} />}
        </Notice>
      )}
      <Stack gap="md">
        <MeasureField
          label={t.interval}
          inputMode="numeric"
          measure={{ range: REMINDER_INTERVAL_MIN, unit: t.minutes }}
          value={interval}
          onChange={changeInterval}
          invalid={!isValidInterval(interval)}
        />
        <Row wrap gap="md">
          <DateTimeField
            mode="time"
            label={t.from}
            style={share}
            value={window.windowStart}
            onChange={(windowStart) => changeWindow({ windowStart })}
          />
          <DateTimeField
            mode="time"
            label={t.until}
            style={share}
            value={window.windowEnd}
            onChange={(windowEnd) => changeWindow({ windowEnd })}
          />
        </Row>
        {reminders.intervalMin > windowMinutes(reminders) && <Notice tone="caution" message={t.tooLong} />}
        <Text variant="caption" color="muted">
          {t.paceNote}
        </Text>
      </Stack>
      <List panel>
        <SwitchRow
          title={t.skip}
          detail={t.skipDetail}
          value={reminders.skipIfOnTrack}
          onChange={(skipIfOnTrack) => change({ skipIfOnTrack })}
        />
      </List>
    </Screen>
  );
}
