import type { Food } from '@tracker/core/foods/food';
import Plus from 'lucide-react-native/icons/plus';
import { foodReference } from '../../data/food-reference';
import { useLocale } from '../../i18n/locale';
import { Chip, ChipRow } from '../../ui/chip';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/use-action';

/** Cooking fat and dressing weigh little, count for much, and do not show in a photo. */
export function ExtraChips({ onAdd }: { onAdd: (food: Food) => void }) {
  const { messages, language } = useLocale();
  const t = messages.photo.review;
  const attempt = useAttempt();
  const add = async (foodRef: string) => {
    const food = await foodReference(language).find(foodRef);
    if (!food) throw new Error(`The food table has no ${foodRef}`);
    onAdd(food);
  };
  return (
    <Stack gap="xs">
      <Text variant="label" color="muted">
        {t.unseen}
      </Text>
      <ChipRow>
        {Object.entries(t.extras).map(([foodRef, name]) => (
          <Chip
            key={foodRef}
            icon={Plus}
            label={name}
            spokenLabel={t.addExtra(name)}
            onPress={() => void attempt(() => add(foodRef))}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
