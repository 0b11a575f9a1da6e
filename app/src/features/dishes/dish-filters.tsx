import type { DishFilter } from '@tracker/core/dishes/find-dishes';
import { TAGS } from '@tracker/core/foods/tags';
import { mealTypeSchema, timeOfDaySchema } from '@tracker/core/meals/meal-time';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Chip, ChipRow } from '../../ui/chip';
import type { Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';

interface DishFiltersProps {
  filter: DishFilter;
  onChange: (filter: DishFilter) => void;
}

export function DishFilters({ filter, onChange }: DishFiltersProps) {
  const { common, logging: t } = useMessages();
  const { mealType, timeOfDay, tags, favourites } = filter;
  return (
    <ChipRow>
      <Filter
        title={t.dishes.mealType}
        icon={Utensils}
        options={mealTypeSchema.options}
        labels={common.mealType}
        isOn={(option) => option === mealType}
        onToggle={(option) => onChange({ ...filter, mealType: option === mealType ? undefined : option })}
      />
      <Filter
        title={t.dishes.timeOfDay}
        icon={Clock}
        options={timeOfDaySchema.options}
        labels={common.timeOfDay}
        isOn={(option) => option === timeOfDay}
        onToggle={(option) => onChange({ ...filter, timeOfDay: option === timeOfDay ? undefined : option })}
      />
      <Filter
        title={t.dishes.tagFilter}
        icon={Tag}
        options={TAGS}
        labels={t.dishes.tags}
        isOn={(tag) => tags.includes(tag)}
        onToggle={(tag) =>
          onChange({
            ...filter,
            tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
          })
        }
      />
      <Chip
        icon={Star}
        label={t.favourites}
        selected={favourites}
        onPress={() => onChange({ ...filter, favourites: !favourites })}
      />
    </ChipRow>
  );
}

interface FilterProps<Option extends string> {
  title: string;
  icon: Glyph;
  options: readonly Option[];
  labels: Record<Option, string>;
  isOn: (option: Option) => boolean;
  onToggle: (option: Option) => void;
}

/** A chip that names what is chosen, and opens the options. */
function Filter<Option extends string>({
  title,
  icon,
  options,
  labels,
  isOn,
  onToggle,
}: FilterProps<Option>) {
  const [open, setOpen] = useState(false);
  const chosen = options
    .filter(isOn)
    .map((option) => labels[option])
    .join(', ');
  const toggle = (option: Option) => {
    setOpen(false);
    onToggle(option);
  };
  return (
    <>
      <Chip
        icon={icon}
        label={chosen || title}
        spokenLabel={chosen ? `${title}: ${chosen}` : title}
        selected={chosen ? true : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Row wrap style={styles.options}>
            {options.map((option) => (
              <Chip
                key={option}
                label={labels[option]}
                selected={isOn(option)}
                onPress={() => toggle(option)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { rowGap: 0 } });
