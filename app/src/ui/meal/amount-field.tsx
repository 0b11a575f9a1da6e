import type { MealItem } from '@tracker/core/meals/meal-item';
import { withGrams } from '@tracker/core/meals/scale-items';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { NumberField } from '../number-field';
import { amountScale, hasValidAmount } from './item-amount';

interface Typed {
  amount: number | undefined;
  grams: number;
  /** The item before the typing began: totals scaled through an emptied field would be lost. */
  from: MealItem;
}

/** Passes on whatever is typed, an empty field as 0 g, so that a slip blocks Save and is never stored. */
export function AmountField({ item, onChange }: { item: MealItem; onChange: (item: MealItem) => void }) {
  const { messages: t, volumeUnit } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [lastTyped, setTyped] = useState<Typed>();
  const typed = lastTyped?.grams === item.grams ? lastTyped : undefined;
  const { unit, toAmount, toGrams } = amountScale(item, volumeUnit);

  const change = (amount: number | undefined) => {
    const grams = toGrams(amount || 0);
    const from =
      typed && !hasValidAmount(item) ? { ...item, grams: typed.from.grams, totals: typed.from.totals } : item;
    setTyped({ amount, grams, from });
    onChange(withGrams(from, grams));
  };

  return (
    <NumberField
      hideLabel
      label={t.photo.items.amountOf(item.name)}
      aria-invalid={!hasValidAmount(item)}
      unit={t.common.units[unit]}
      value={typed ? typed.amount : toAmount(item.grams ?? 0)}
      onChange={change}
      returnKeyType="done"
      style={{ width: (unit === 'floz' ? 112 : 100) * Math.min(fontScale, 1.6) }}
    />
  );
}
