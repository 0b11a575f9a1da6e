import { DashPathEffect } from '@shopify/react-native-skia';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import type { PlotProps } from './plot-props';

/** Only the marks: labels are ordinary text around the canvas, where screen readers find them. */
export default function Plot({ points: data, kind, x, y, color, guideColor }: PlotProps) {
  const corner = data.length > 10 ? 3 : 8;
  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={['value', 'guide']}
      domain={{ x, y }}
      xAxis={{ lineWidth: 0, tickCount: 0 }}
      yAxis={[{ lineWidth: 0, tickCount: 0 }]}
    >
      {({ points, chartBounds }) =>
        kind === 'bars' ? (
          <>
            <Bar
              points={points.value}
              chartBounds={chartBounds}
              color={color}
              innerPadding={0.35}
              roundedCorners={{ topLeft: corner, topRight: corner }}
            />
            <Line points={points.guide} color={guideColor} strokeWidth={1.5} curveType="step">
              <DashPathEffect intervals={[5, 4]} />
            </Line>
          </>
        ) : (
          <>
            <Scatter points={points.value} radius={3} color={color} />
            <Line
              points={points.guide}
              color={guideColor}
              strokeWidth={3}
              strokeCap="round"
              curveType="monotoneX"
            />
          </>
        )
      }
    </CartesianChart>
  );
}
