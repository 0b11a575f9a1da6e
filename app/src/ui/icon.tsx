import type { LucideIcon } from 'lucide-react-native';
import { type ColorName, useColors } from './theme';

export type Glyph = LucideIcon;

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({
  glyph: Glyph,
  color = 'ink',
  size = 20,
}: {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}) {
  return <Glyph aria-hidden color={useColors()[color]} size={size} strokeWidth={2} />;
}
