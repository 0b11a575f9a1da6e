import type { Occasion } from '@tracker/core/logging/habits';
import { dishEntry, foodEntry, type PlateEntry } from '@tracker/core/logging/plate';
import { sectionsFound, SHELVES } from '@tracker/core/logging/shelves';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Chip, ChipRow } from '../../ui/chip';
import { Stack } from '../../ui/layout';
import { screenContent } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { space } from '../../ui/theme';
import { PlateList } from './plate-list';
import { SearchResults } from './search-results';
import { ShelfView } from './shelf-view';
import type { Finder } from './use-finder';

interface FinderViewProps {
  finder: Finder;
  occasion: Occasion;
  drinks?: boolean;
  /** Given when one tap settles the choice, so that there is no plate. */
  onPickOne?: (entry: PlateEntry) => void;
  onQuickAdd: () => void;
  /** Fields about the whole meal, shown under the plate. */
  children?: ReactNode;
}

export function FinderView({
  finder,
  occasion,
  drinks = false,
  onPickOne,
  onQuickAdd,
  children,
}: FinderViewProps) {
  const { messages, volumeUnit } = useLocale();
  const t = messages.logging.search;
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const { findings, view, plate } = finder;
  const choose = onPickOne ?? finder.choose;
  const picking = { choose, has: finder.has, toggle: onPickOne ? undefined : toggle };

  function toggle(entry: PlateEntry) {
    finder.toggle(entry);
    if (findings) field.current?.focus();
  }

  function submit() {
    const [best] = findings ? sectionsFound(findings, drinks) : [];
    const [dish, food] = [best?.dishes?.[0], best?.foods?.[0]];
    if (findings?.quickAdd || (findings?.phrase.length && !dish)) finder.takeTyped().review();
    else if (dish) choose(dishEntry(dish));
    else if (food) choose(foodEntry(food, volumeUnit));
  }

  return (
    <>
      <Stack gap="xs" style={styles.top}>
        <SearchField
          ref={field}
          label={t.field}
          placeholder={plate.length > 0 ? t.another : t.placeholder}
          autoFocus={!drinks}
          submitBehavior="submit"
          value={finder.query}
          onChangeText={finder.setQuery}
          onSubmitEditing={submit}
        />
        {!findings && (
          <ChipRow>
            {plate.length > 0 && (
              <Chip
                label={t.thisMeal(plate.length)}
                selected={view === 'plate'}
                onPress={() => finder.show('plate')}
              />
            )}
            {SHELVES.map((shelf) => (
              <Chip
                key={shelf}
                label={t.shelves[shelf]}
                selected={view === shelf}
                onPress={() => finder.show(shelf)}
              />
            ))}
          </ChipRow>
        )}
      </Stack>
      <ScrollView
        key={findings ? 'found' : view}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
      >
        {findings ? (
          <SearchResults
            finder={finder}
            findings={findings}
            drinks={drinks}
            picking={picking}
            onQuickAdd={onQuickAdd}
          />
        ) : view === 'plate' ? (
          <>
            <PlateList finder={finder} onNext={() => field.current?.focus()} />
            {children}
          </>
        ) : (
          <ShelfView shelf={view} pantry={finder.pantry} occasion={occasion} picking={picking} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  top: { ...screenContent, paddingTop: 0, paddingBottom: space.xs },
  content: { ...screenContent, paddingTop: space.xs, gap: space.lg },
});
