import type { Nutrients } from '@tracker/core/nutrition/nutrients';
import { mealTotals } from '@tracker/core/nutrition/totals';
import type { RecognitionResult, RecognizedItem } from '@tracker/core/recognition/contract';

const macrosOf = ({ proteinG, fatG, carbsG }: Nutrients) =>
  `P ${proteinG ?? '?'} F ${fatG ?? '?'} C ${carbsG ?? '?'}`;

function describeItem(item: RecognizedItem) {
  const nutrients = mealTotals([item]);
  const others = item.alternatives.slice(0, 3).map(({ name }) => name);
  return [
    `  ${item.name.padEnd(28)}`,
    `${Math.round(item.grams)} g`.padStart(7),
    `${nutrients.kcal ?? '?'} kcal`.padStart(10),
    `  ${macrosOf(nutrients)}`.padEnd(24),
    `${Math.round(item.confidence * 100)}% sure`.padStart(10),
    others.length > 0 ? `  (or ${others.join(', ')})` : '',
  ].join('');
}

export function describeResult({ kind, name, barcode, items }: RecognitionResult) {
  if (kind === 'no-food') return 'no food';
  const { kcal } = mealTotals(items);
  const heading = [
    name,
    kind === 'label' && (items.length > 0 ? 'nutrition label' : 'a nutrition label that could not be read'),
    barcode && `barcode ${barcode}`,
    kcal !== undefined && `${kcal} kcal`,
  ];
  return [heading.filter(Boolean).join(', '), ...items.map(describeItem)].join('\n');
}
