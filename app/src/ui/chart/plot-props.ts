export interface PlotProps {
  /** `value` is drawn as a bar or a dot, and `guide`, a target or a trend, as a line. */
  points: { x: number; value: number; guide: number }[];
  kind: 'bars' | 'dots';
  x: [number, number];
  y: [number, number];
  color: string;
  guideColor: string;
}
