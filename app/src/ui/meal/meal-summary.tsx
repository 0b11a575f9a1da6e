import type { Meal } from '@tracker/core/meals/meal';
import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import { nameOfItems } from '@tracker/core/meals/meal-name';
import { mealTotals } from '@tracker/core/nutrition/totals';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLocale, useMessages } from '../../i18n/locale';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Dot, MACROS } from '../macro-line';
import { Text, typography } from '../text';
import { space, TOUCH_TARGET, useColors } from '../theme';

/** The meal's name, typed over in place, and the sum of its items. */
export function MealSummary({ meal, onName }: { meal: Meal; onName: (name: string) => void }) {
  const { messages: t, format } = useLocale();
  const totals = mealTotals(meal.items);
  return (
    <Stack>
      <NameInput name={meal.name ?? ''} fallback={nameOfItems(meal.items)} onChange={onName} />
      <Row wrap role="group" aria-label={t.photo.meal.total} justify="space-between">
        <Text color="muted" style={styles.energy}>
          <Text variant="figure">{totals.kcal === undefined ? '–' : format.number(totals.kcal)}</Text>{' '}
          {t.common.units.kcal}
        </Text>
        <Row wrap gap="md" justify="space-between" style={styles.macros}>
          {MACROS.map(({ key, color }) => (
            <Stack key={key} accessible>
              <Text variant="strong">{format.grams(totals[key])}</Text>
              <Row gap="xs">
                <Dot color={color} />
                <Text variant="small" color="muted">
                  {t.common.nutrient[key]}
                </Text>
              </Row>
            </Stack>
          ))}
        </Row>
      </Row>
    </Stack>
  );
}

interface NameInputProps {
  name: string;
  /** What the meal is called if the name is left empty. */
  fallback: string;
  onChange: (name: string) => void;
}

function NameInput({ name, fallback, onChange }: NameInputProps) {
  const label = useMessages().photo.meal.name;
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.name, { borderColor: focused ? colors.action : 'transparent' }]}>
      {/* An unseen copy gives the field its height, since a browser's text area does not grow by itself. */}
      <Text aria-hidden style={[styles.words, styles.unseen]}>
        {name || fallback || label}
      </Text>
      <View style={styles.pencil}>
        <Icon glyph={Pencil} color="muted" size={16} />
      </View>
      <TextInput
        multiline
        aria-label={label}
        value={name}
        placeholder={fallback || label}
        placeholderTextColor={colors.muted}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={2.5}
        scrollEnabled={false}
        spellCheck={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={(text) => onChange(text.replace(/\n/g, ''))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.words, StyleSheet.absoluteFill, styles.input, { color: colors.ink }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Both are wide enough for any likely figure, so the buttons below do not move when it changes.
  energy: { minWidth: 136 },
  macros: { minWidth: 212, maxWidth: 300, flexGrow: 1, flexShrink: 1 },
  name: { minHeight: TOUCH_TARGET, borderBottomWidth: 2 },
  words: {
    ...typography.heading,
    fontSize: 22,
    lineHeight: 28,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.xl,
  },
  unseen: { opacity: 0 },
  pencil: { position: 'absolute', right: 0, top: 14 },
  input: { overflow: 'hidden', textAlignVertical: 'top', outlineWidth: 0, outlineStyle: 'solid' },
});
