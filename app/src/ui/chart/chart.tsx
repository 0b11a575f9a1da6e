import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme';
import { loadPlot } from './load-plot';
import type { PlotProps } from './plot-props';

const Plot = lazy(loadPlot);

interface ChartProps extends PlotProps {
  /** The figures in words, for screen readers. */
  description: string;
  /** Under each bar, or when there are fewer, spread from end to end. */
  ticks: string[];
}

export function Chart({ description, ticks, ...plot }: ChartProps) {
  const t = useMessages();
  const isOnePerBar = plot.kind === 'bars' && ticks.length === plot.points.length;
  return (
    <Stack gap="xs" accessible role="img" aria-label={description}>
      <View style={[styles.plot, { borderColor: useColors().line }]}>
        <ErrorBoundary fallback={<Text color="muted">{t.common.chartUnavailable}</Text>}>
          <Suspense>
            <Plot {...plot} />
          </Suspense>
        </ErrorBoundary>
      </View>
      <Row justify="space-between" style={styles.ticks}>
        {ticks.map((tick, index) => (
          <Text
            key={index}
            variant="small"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={isOnePerBar && styles.underBar}
          >
            {tick}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The canvas would swallow a scroll that starts on it.
  plot: { height: 104, borderBottomWidth: 1, pointerEvents: 'none' },
  ticks: { gap: 0 },
  underBar: { flex: 1 },
});
