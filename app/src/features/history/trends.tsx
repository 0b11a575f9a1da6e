import { targetsOn } from '@tracker/core/goals/goal';
import { dailyTotals } from '@tracker/core/nutrition/daily-totals';
import { datesEnding, shiftDate } from '@tracker/core/time/local-time';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { periodQuery } from '../../data/period';
import { useLive } from '../../data/use-live';
import { useFormat, useMessages } from '../../i18n/locale';
import { useToday } from '../../platform/clock';
import { Stack } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { DailyChart } from './daily-chart';

const PERIODS = [7, 30];

export function Trends() {
  const t = useMessages();
  const format = useFormat();
  const today = useToday();
  const [length, setLength] = useState(7);
  const period = useLive(periodQuery(useDiary(), shiftDate(today, 1 - length), today), {
    keepPrevious: true,
  });
  // Starting the charts sooner would hold up the reading, and flash "nothing logged".
  if (!period) return null;

  const days = dailyTotals(datesEnding(today, length), period.meals, period.water).map((day) => ({
    ...day,
    targets: targetsOn(day.date, period.goals),
  }));
  return (
    <Stack gap="lg">
      <Segmented
        label={t.history.period}
        options={PERIODS.map((value) => ({ value, label: t.history.lastDays(value) }))}
        value={length}
        onChange={setLength}
      />
      <DailyChart
        name={t.common.nutrient.kcal}
        color="energy"
        describe={format.kcal}
        days={days.map(({ date, nutrients, targets }) => ({
          date,
          value: nutrients.kcal ?? 0,
          target: targets.kcal,
        }))}
      />
      <DailyChart
        name={t.today.water.title}
        color="water"
        describe={format.volume}
        days={days.map(({ date, fluidMl, targets }) => ({ date, value: fluidMl, target: targets.waterMl }))}
      />
      <Text variant="caption" color="muted">
        {t.history.chartNote}
      </Text>
      <Text variant="heading" level={2}>
        {t.history.days}
      </Text>
    </Stack>
  );
}
