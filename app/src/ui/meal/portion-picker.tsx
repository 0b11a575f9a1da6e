import { PORTION_MULTIPLES } from '@tracker/core/meals/meal-edit';
import { useLocale } from '../../i18n/locale';
import { Segmented } from '../segmented';

export function PortionPicker({ value, onChange }: { value: number; onChange: (portions: number) => void }) {
  const { messages: t, format } = useLocale();
  const multiples = [...new Set([...PORTION_MULTIPLES, value])].sort((a, b) => a - b);
  const options = multiples.map((multiple) => ({ value: multiple, label: `${format.number(multiple, 2)}×` }));
  return <Segmented label={t.photo.meal.portions} options={options} value={value} onChange={onChange} />;
}
