import type { Nutrients } from '@tracker/core/nutrition/nutrients';
import { StyleSheet, View } from 'react-native';
import { useFormat, useMessages } from '../i18n/locale';
import { Row } from './layout';
import { Text } from './text';
import { type ColorName, useColors } from './theme';

export const MACROS = [
  { key: 'proteinG', color: 'protein' },
  { key: 'fatG', color: 'fat' },
  { key: 'carbsG', color: 'carbs' },
] as const;

export function Dot({ color }: { color: ColorName }) {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />;
}

/** Protein, fat and carbs in words, with a dash for what is unknown. */
export function useMacroTexts(nutrients: Nutrients, digits: number) {
  const t = useMessages();
  const format = useFormat();
  return MACROS.map(({ key }) => `${t.common.macroInitial[key]} ${format.grams(nutrients[key], digits)}`);
}

export function MacroLine({ nutrients, digits = 1 }: { nutrients: Nutrients; digits?: number }) {
  const texts = useMacroTexts(nutrients, digits);
  return (
    <Row wrap style={styles.line}>
      {MACROS.map(({ key, color }, index) => (
        <Row key={key} gap="xs">
          <Dot color={color} />
          <Text variant="caption" color="muted">
            {texts[index]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 10, rowGap: 0 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
