import type { MealItem } from '@tracker/core/meals/meal-item';
import { withGrams } from '@tracker/core/meals/scale-items';
import { useState } from 'react';
import { useLocale } from '../../i18n/locale';
import { Chip, ChipRow } from '../../ui/chip';
import { Stack } from '../../ui/layout';
import { amountScale, hasValidAmount } from '../../ui/meal/item-amount';
import { MeasureField } from '../../ui/measure-field';

const SERVINGS = [0.5, 1, 2, 3];

interface ProductAmountProps {
  item: MealItem;
  servingGrams: number | undefined;
  autoFocus: boolean;
  onChange: (grams: number) => void;
  onSubmit: () => unknown;
}

/** An emptied field is passed on as 0 g, which blocks Save. */
export function ProductAmount({ item, servingGrams, autoFocus, onChange, onSubmit }: ProductAmountProps) {
  const { messages, format, volumeUnit } = useLocale();
  const t = messages.packages;
  const { unit, toAmount, toGrams, min, max } = amountScale(item, volumeUnit);
  const [typed, setTyped] = useState<{ amount: number | undefined; grams: number }>();
  const type = (amount: number | undefined) => {
    const grams = toGrams(amount || 0);
    setTyped({ amount, grams });
    onChange(grams);
  };
  const measure = { range: { min, max }, unit: messages.common.units[unit] };

  return (
    <Stack gap="sm">
      <MeasureField
        label={t.amount}
        measure={measure}
        value={typed?.grams === item.grams ? typed?.amount : toAmount(item.grams ?? 0)}
        invalid={!hasValidAmount(item)}
        autoFocus={autoFocus}
        returnKeyType="done"
        onChange={type}
        onSubmitEditing={onSubmit}
      />
      {servingGrams && (
        <ChipRow>
          {SERVINGS.filter((count) => hasValidAmount(withGrams(item, count * servingGrams))).map((count) => (
            <Chip
              key={count}
              label={t.servings(
                format.number(count, 1),
                count,
                format.amount(toAmount(count * servingGrams), measure.unit, 1),
              )}
              selected={item.grams === count * servingGrams}
              onPress={() => onChange(count * servingGrams)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
