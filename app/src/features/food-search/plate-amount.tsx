import type { HouseholdPortion } from '@tracker/core/foods/food';
import {
  amountOf,
  amountRange,
  countOf,
  type DishEntry,
  type FoodEntry,
  gramsOf,
  isComplete,
  stepFood,
  stepPortions,
} from '@tracker/core/logging/plate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../data/diary-context';
import { useLocale, useMessages } from '../../i18n/locale';
import { useAmountText } from '../../i18n/use-amount-text';
import { Chip, ChipRow } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { NumberField } from '../../ui/number-field';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';

interface AmountProps<Entry> {
  entry: Entry;
  autoFocus: boolean;
  onChange: (entry: Entry) => void;
  onNext: () => void;
}

/** The field is always grams or a volume. Household portions fill it in, and never multiply it. */
export function FoodAmount(props: AmountProps<FoodEntry>) {
  const t = useMessages();
  const { measure, counted } = useAmountText();
  const { containers } = useSettings();
  const { entry, onChange } = props;
  const { food, portion } = entry;
  const glasses = food.gramsPerMl
    ? containers.map(({ name, volumeMl }) => ({ label: name, grams: volumeMl * (food.gramsPerMl ?? 1) }))
    : [];
  const portions = [...food.portions, ...glasses];
  const countIn = (each: HouseholdPortion) => countOf(gramsOf(entry, entry.amount || 0), each);

  return (
    <Stack gap="xs">
      <AmountLine {...props} label={t.photo.items.amountOf(food.name)} unit={t.common.units[entry.unit]}>
        {portion && (
          <Stepper
            name={food.name}
            text={counted(countIn(portion), portion.label)}
            onStep={(direction) => onChange(stepFood(entry, portion, direction))}
            style={styles.stepper}
          />
        )}
      </AmountLine>
      {portions.length > (portion ? 1 : 0) && (
        <ChipRow>
          {portions.map((each, index) => (
            <Chip
              key={index}
              label={`${counted(1, each.label)} · ${measure(food, each.grams)}`}
              onPress={() => onChange({ ...entry, portion: each, amount: amountOf(entry, each.grams) })}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

export function DishAmount(props: AmountProps<DishEntry>) {
  const t = useMessages().logging;
  const { counted } = useAmountText();
  const { entry, onChange } = props;
  const step = (direction: 1 | -1) =>
    onChange({ ...entry, amount: stepPortions(entry.dish, entry.amount, direction) });
  return (
    <AmountLine {...props} label={t.portionsOf(entry.dish.name)} unit="×">
      <Stepper
        name={entry.dish.name}
        text={counted(entry.amount || 0, t.portion)}
        onStep={step}
        style={styles.stepper}
      />
    </AmountLine>
  );
}

type AmountLineProps<Entry> = AmountProps<Entry> & { label: string; unit: string; children: ReactNode };

function AmountLine<Entry extends FoodEntry | DishEntry>({
  entry,
  label,
  unit,
  autoFocus,
  onChange,
  onNext,
  children,
}: AmountLineProps<Entry>) {
  const { messages: t, format } = useLocale();
  const { min, max } = amountRange(entry);
  const isValid = isComplete(entry);
  return (
    <Stack gap="xs">
      <Row wrap>
        <NumberField
          hideLabel
          label={label}
          unit={unit}
          aria-invalid={!isValid}
          autoFocus={autoFocus}
          value={entry.amount}
          onChange={(amount) => onChange({ ...entry, amount })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onNext}
          style={styles.field}
        />
        {children}
      </Row>
      {!isValid && (
        <Text variant="caption" color="danger" role="alert">
          {t.common.range(format.number(min, 1), format.number(max, 1), unit)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 104 },
  stepper: { flexGrow: 3, flexBasis: 170 },
});
