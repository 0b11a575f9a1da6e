import { toGtin } from '@tracker/core/barcodes/gtin';
import type { Food } from '@tracker/core/foods/food';
import { ownFoodRef } from '@tracker/core/foods/saved-food';
import { draftOfLabel, type ProductDraft } from '@tracker/core/labels/label-fields';
import { customFood, customFoodSchema } from '@tracker/core/logging/custom-food';
import type { Meal } from '@tracker/core/meals/meal';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLoaded } from '../../data/use-loaded';
import { useMessages } from '../../i18n/locale';

export type Source = 'label' | 'openFoodFacts';
type Entry = ProductDraft & { source?: Source };

export type Step =
  | { name: 'loading' | 'no-barcode' | 'no-label' }
  | { name: 'unknown'; barcode: string }
  | { name: 'check'; draft: ProductDraft }
  | { name: 'amount'; food: Food; lastGrams?: number; source?: Source };

/** Finds out what is known of the product, and so what the user has to do next. */
export function useProduct(scanned: string | undefined, meal: Meal | undefined) {
  const t = useMessages().packages;
  const diary = useDiary();
  const [newRef] = useState(() => ownFoodRef(diary.newId()));
  const [typedCode, setBarcode] = useState<string>();
  const [entered, enter] = useState<Entry & { isOpen?: boolean }>();
  const barcode = typedCode ?? toGtin(scanned ?? meal?.request?.barcode ?? meal?.recognition?.barcode ?? '');
  const known = useLoaded(`product ${barcode}`, async () =>
    barcode ? diary.foods.byBarcode(barcode) : null,
  );
  const defaultName = barcode ? t.unnamedWithCode(barcode.slice(-4)) : t.unnamed;

  const [read] = meal?.recognition?.kind === 'label' ? meal.recognition.items : [];
  // Values that the user has checked once outrank another reading of the same label.
  const entry: typeof entered =
    entered ?? (read && !known ? { ...draftOfLabel(read), source: 'label' } : undefined);

  function stepOf(): Step {
    if (known === undefined) return { name: 'loading' };
    if (entry) {
      const fields = customFoodSchema.safeParse({
        ...entry.fields,
        name: entry.fields.name || defaultName,
      }).data;
      if (!fields || entry.isOpen || entry.doubtful.length > 0) return { name: 'check', draft: entry };
      const food = customFood(fields, known?.foodRef ?? newRef, known ?? undefined);
      return { name: 'amount', food, lastGrams: known?.lastGrams, source: entry.source };
    }
    if (known) return { name: 'amount', food: known, lastGrams: known.lastGrams };
    if (meal && (meal.request?.barcode || (meal.recognition?.kind === 'label' && !barcode)))
      return { name: 'no-label' };
    return barcode ? { name: 'unknown', barcode } : { name: 'no-barcode' };
  }

  return { step: stepOf(), barcode, defaultName, entry, enter, setBarcode };
}
