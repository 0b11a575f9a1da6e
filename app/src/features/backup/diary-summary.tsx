import { useDiary } from '../../data/diary-context';
import { combineQueries } from '../../data/query';
import { useLive } from '../../data/use-live';
import { useLoaded } from '../../data/use-loaded';
import { useMessages } from '../../i18n/locale';
import { askToKeepStorage } from '../../platform/storage-access';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

export function DiarySummary() {
  const t = useMessages().backup;
  const diary = useDiary();
  const counts = useLive(combineQueries({ meals: diary.meals.count(), drinks: diary.water.count() }));
  const isKept = useLoaded('storage', askToKeepStorage);
  const hasEntries = !!counts && counts.meals + counts.drinks > 0;
  // The space holds the line's height while counting.
  const empty = counts ? t.nothingYet : ' ';

  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="title">{hasEntries ? t.holds(counts.meals, counts.drinks) : empty}</Text>
        <Text color="muted">{t.onlyHere}</Text>
      </Stack>
      {hasEntries && isKept === false && <Notice tone="caution" message={t.mayBeCleared} />}
    </Stack>
  );
}
