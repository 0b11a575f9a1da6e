import {
  asEdited,
  isWeighed,
  itemsFromParts,
  statedNutrients,
  withNutrients,
} from '@tracker/core/meals/correct-items';
import { MAX_NAME_LENGTH, type MealItem, nameSchema } from '@tracker/core/meals/meal-item';
import {
  MAX_KCAL_PER_100G,
  type Nutrients,
  nutrientsSchema,
  per100gSchema,
} from '@tracker/core/nutrition/nutrients';
import ListTree from 'lucide-react-native/icons/list-tree';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { foodReference } from '../../data/food-reference';
import { useLoaded } from '../../data/use-loaded';
import { useLocale, useMessages } from '../../i18n/locale';
import { Button } from '../button';
import { Row, Section } from '../layout';
import { List, ListRow } from '../list-row';
import { NumberField } from '../number-field';
import { Sheet } from '../sheet';
import { TextField } from '../text-field';
import { useShareOfRow } from '../use-share-of-row';

const FIELDS = ['kcal', 'proteinG', 'fatG', 'carbsG'] as const;

interface ItemSheetProps {
  item: MealItem;
  /** Closes the sheet, with what takes the item's place. */
  onDone: (items: MealItem[]) => void;
  onSwap: () => unknown;
}

const schemaFor = (item: MealItem) => (isWeighed(item) ? per100gSchema : nutrientsSchema);

function useParts({ foodRef, grams }: MealItem) {
  const { language } = useLocale();
  const load = async () => (foodRef && grams ? foodReference(language).partsOf(foodRef, grams) : []);
  // A browser that is offline may not have the catalogue yet; the rest of the sheet works without it.
  return useLoaded(`${foodRef} ${grams} ${language}`, () => load().catch(() => [])) ?? [];
}

export function ItemSheet({ item, onDone, onSwap }: ItemSheetProps) {
  const { common, photo } = useMessages();
  const t = photo.items;
  const { newId } = useDiary();
  const parts = useParts(item);
  const [name, setName] = useState(item.name);
  const [typed, setTyped] = useState<Nutrients>();
  const validName = nameSchema.safeParse(name).data;
  const validNutrients = schemaFor(item).safeParse(typed ?? {}).success;

  // Closing keeps whatever is valid: the screen behind still has its own Save.
  const close = () => {
    const renamed = validName && validName !== item.name ? asEdited({ ...item, name: validName }) : item;
    onDone([typed && validNutrients ? withNutrients(renamed, typed) : renamed]);
  };

  return (
    <Sheet title={t.sheetTitle} onClose={close}>
      <TextField
        label={common.name}
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        error={validName ? undefined : t.nameNeeded}
      />
      <List panel>
        <ListRow icon={Search} title={t.swap} onPress={onSwap} />
        {parts.length > 0 && (
          <ListRow
            icon={ListTree}
            title={t.split}
            detail={parts.map(({ food }) => food.name).join(', ')}
            onPress={() => onDone(itemsFromParts(parts, newId))}
          />
        )}
      </List>
      <NutrientFields item={item} value={typed ?? statedNutrients(item)} onChange={setTyped} />
      <Button label={common.done} disabled={!validName || !validNutrients} onPress={close} />
    </Sheet>
  );
}

interface NutrientFieldsProps {
  item: MealItem;
  value: Nutrients;
  onChange: (value: Nutrients) => void;
}

function NutrientFields({ item, value, onChange }: NutrientFieldsProps) {
  const share = useShareOfRow(130);
  const { common, photo } = useMessages();
  const weighed = isWeighed(item);
  return (
    <Section title={weighed ? photo.items.per100g : photo.items.inAll}>
      <Row wrap align="flex-start">
        {FIELDS.map((key) => {
          const [unit, max] = key === 'kcal' ? [common.units.kcal, MAX_KCAL_PER_100G] : [common.units.g, 100];
          const error = weighed ? common.range('0', String(max), unit) : photo.items.numberNeeded;
          return (
            <NumberField
              key={key}
              label={common.nutrient[key]}
              unit={unit}
              value={value[key]}
              error={schemaFor(item).shape[key].safeParse(value[key]).success ? undefined : error}
              onChange={(amount) => onChange({ ...value, [key]: amount })}
              style={share}
            />
          );
        })}
      </Row>
    </Section>
  );
}
