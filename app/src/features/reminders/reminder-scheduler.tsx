import { targetsOn } from '@tracker/core/goals/goal';
import { planReminders } from '@tracker/core/reminders/plan-reminders';
import { shiftDate } from '@tracker/core/time/local-time';
import { drinksOf } from '@tracker/core/water/drinks';
import { glassMl } from '@tracker/core/water/volume';
import { useEffect, useEffectEvent } from 'react';
import { useDiary, useSettings } from '../../data/diary-context';
import { periodQuery } from '../../data/period';
import { useLive } from '../../data/use-live';
import { useFormat, useMessages } from '../../i18n/locale';
import { onForeground, useToday } from '../../platform/clock';
import { notifications } from '../../platform/notifications';
import { showToast } from '../../ui/toast-store';
import { useAttempt } from '../../ui/use-action';
import { useLogWater } from '../../ui/use-log-water';

/** Keeps the pending reminders in step with the diary, and answers their button. */
export function ReminderScheduler() {
  const { reminders: t } = useMessages().settings;
  const format = useFormat();
  const diary = useDiary();
  const { reminders: settings, volumeUnit } = useSettings();
  const today = useToday();
  const attempt = useAttempt();
  const logWater = useLogWater();
  const recent = useLive(settings.enabled ? periodQuery(diary, shiftDate(today, -1), today) : undefined);
  const glass = glassMl(volumeUnit);

  const replan = useEffectEvent(() =>
    attempt(async () => {
      if (!settings.enabled) return notifications.cancelAll();
      if (!recent) return;
      if (!(await notifications.isAllowed())) {
        showToast({ message: t.deniedTitle });
        return diary.settings.update({ reminders: { ...settings, enabled: false } });
      }
      const targetMl = targetsOn(today, recent.goals).waterMl;
      const moments = planReminders({
        settings,
        targetMl,
        drinks: drinksOf(recent.meals, recent.water),
        now: new Date(),
      });
      await notifications.schedule(moments, {
        title: t.notificationTitle,
        body: t.notificationBody,
        action: `+${format.volume(glass)}`,
        channel: t.title,
      });
    }),
  );
  useEffect(() => void replan(), [settings, recent, t, glass]);
  useEffect(() => onForeground(() => void replan()), []);

  // The reminder's id becomes the entry's, so a tap reported twice is logged once.
  const addDrink = useEffectEvent((id: string) => attempt(() => logWater(glass, { id })));
  useEffect(() => notifications.onAddDrink((id) => void addDrink(id)), []);

  return null;
}
