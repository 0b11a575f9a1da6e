import { useFormat, useMessages } from '../../i18n/locale';
import { Chart } from '../../ui/chart/chart';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type ColorName, useColors } from '../../ui/theme';

interface DailyChartProps {
  name: string;
  color: ColorName;
  describe: (value: number) => string;
  days: { date: string; value: number; target: number }[];
}

export function DailyChart({ name, color, describe, days }: DailyChartProps) {
  const { history: t } = useMessages();
  const format = useFormat();
  const colors = useColors();
  const logged = days.filter(({ value }) => value > 0);
  const average = logged.reduce((sum, { value }) => sum + value, 0) / logged.length;
  const highest = Math.max(...days.flatMap(({ value, target }) => [value, target]));
  const ticks =
    days.length <= 7
      ? days.map(({ date }) => format.date(date, 'weekday'))
      : days
          .filter((_, index) => [0, days.length >> 1, days.length - 1].includes(index))
          .map(({ date }) => format.date(date, 'dayMonth'));
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text variant="heading" level={2}>
          {name}
        </Text>
        <Text variant="label" color="muted">
          {logged.length > 0 ? t.average(describe(average)) : t.nothingLogged}
        </Text>
      </Row>
      <Chart
        kind="bars"
        description={t.chart(
          name,
          days.map(({ date, value }) => `${format.date(date, 'dayMonth')} ${describe(value)}`).join(', '),
        )}
        points={days.map(({ value, target }, x) => ({ x, value, guide: target }))}
        x={[-0.5, days.length - 0.5]}
        y={[0, highest * 1.05]}
        color={colors[color]}
        guideColor={colors.ink}
        ticks={ticks}
      />
    </Stack>
  );
}
