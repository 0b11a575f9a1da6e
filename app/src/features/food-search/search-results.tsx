import type { Findings } from '@tracker/core/logging/find-foods';
import { foodEntry } from '@tracker/core/logging/plate';
import { sectionsFound } from '@tracker/core/logging/shelves';
import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Panel, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { FoodSections, type Picking } from './food-sections';
import { LibraryStatus } from './library-status';
import { useOwnFoodRoutes } from './own-foods';
import { PhrasePanel } from './phrase-panel';
import type { Finder } from './use-finder';

interface SearchResultsProps {
  finder: Finder;
  findings: Findings;
  drinks: boolean;
  picking: Picking;
  onQuickAdd: () => void;
}

export function SearchResults({ finder, findings, drinks, picking, onQuickAdd }: SearchResultsProps) {
  const { messages, format, volumeUnit } = useLocale();
  const t = messages.logging;
  const { createFood } = useOwnFoodRoutes();
  const { quickAdd, phrase, isName } = findings;
  const sections = sectionsFound(findings, drinks);
  const name = finder.query.trim().slice(0, MAX_NAME_LENGTH);
  const create = () =>
    void createFood(name).then((food) => food && picking.choose(foodEntry(food, volumeUnit)));

  return (
    <>
      {quickAdd && (
        <Panel color="energyTint">
          <Stack>
            <Text variant="label">{quickAdd.name || t.quickAdd.title}</Text>
            <Text variant="figure">{format.kcal(quickAdd.kcal)}</Text>
          </Stack>
          <Button
            compact
            variant="plain"
            label={t.quickAdd.details}
            onPress={onQuickAdd}
            style={styles.details}
          />
        </Panel>
      )}
      <FoodSections sections={sections.filter((section) => section.dishes)} picking={picking} />
      {phrase.length > 0 && <PhrasePanel finder={finder} phrase={phrase} />}
      <FoodSections sections={sections.filter((section) => section.foods)} picking={picking} />
      {isName && <LibraryStatus state={finder.pantry.libraryState} />}
      {isName && finder.pantry.library && sections.length + phrase.length === 0 && (
        <EmptyState icon={SearchX} title={t.search.nothingTitle} message={t.search.nothing} />
      )}
      {isName && (
        <Button compact variant="secondary" icon={Plus} label={t.search.create(name)} onPress={create} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'flex-start', marginLeft: -space.lg, marginVertical: -space.sm },
});
