import type { TrendPoint } from '@tracker/core/body/weight-trend';
import { daysBetween, shiftDate } from '@tracker/core/time/local-time';
import { useFormat, useMessages } from '../../i18n/locale';
import { Chart } from '../../ui/chart/chart';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useWeightMeasure } from './use-weight-measure';

const DAYS_SHOWN = 90;

export function WeightChart({ trend, latest }: { trend: readonly TrendPoint[]; latest: TrendPoint }) {
  const { weight: t } = useMessages().body;
  const format = useFormat();
  const colors = useColors();
  const { describe } = useWeightMeasure();
  const since = shiftDate(latest.localDate, -DAYS_SHOWN);
  const recent = trend.filter(({ localDate }) => localDate > since);
  const first = recent[0] ?? latest;
  const span = daysBetween(first.localDate, latest.localDate);
  const weights = recent.flatMap(({ kg, trendKg }) => [kg, trendKg]);
  const ticks = [first, latest].map(
    ({ localDate, trendKg }) => `${format.date(localDate, 'dayMonth')} · ${describe(trendKg)}`,
  );
  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="label" color="muted">
          {t.trend}
        </Text>
        <Text variant="figure">{describe(latest.trendKg)}</Text>
      </Stack>
      {span > 0 && (
        <Chart
          kind="dots"
          description={`${t.trend}: ${ticks.join(', ')}`}
          points={recent.map(({ localDate, kg, trendKg }) => ({
            x: daysBetween(first.localDate, localDate),
            value: kg,
            guide: trendKg,
          }))}
          x={[-0.02 * span, 1.02 * span]}
          y={[Math.min(...weights) - 0.5, Math.max(...weights) + 0.5]}
          color={colors.outline}
          guideColor={colors.action}
          ticks={ticks}
        />
      )}
      <Text variant="caption" color="muted">
        {t.trendNote}
      </Text>
    </Stack>
  );
}
