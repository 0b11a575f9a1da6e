import type { Food } from '@tracker/core/foods/food';
import { type Findings, findFoods, knownFood } from '@tracker/core/logging/find-foods';
import { foodEntry, isComplete, type PlateEntry, withEntries } from '@tracker/core/logging/plate';
import { caloriesEntry } from '@tracker/core/logging/quick-add';
import type { Shelf } from '@tracker/core/logging/shelves';
import { useDeferredValue, useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import { haptics } from '../../platform/haptics';
import { usePantry } from './use-pantry';

export type FinderView = Shelf | 'plate';

/** The text in the search field, the meal put together so far, and which of them is in view. */
export function useFinder(start: { query?: string; shelf: Shelf }) {
  const { messages: t, volumeUnit } = useLocale();
  const { newId } = useDiary();
  const pantry = usePantry();
  const [query, setQuery] = useState(start.query ?? '');
  const [plate, setPlate] = useState<PlateEntry[]>([]);
  const [shown, setShown] = useState<{ view: FinderView; focusKey?: string }>({ view: start.shelf });
  const [swaps, setSwaps] = useState<Record<string, Food>>({});
  const sought = useDeferredValue(query.trim());
  const findings = sought && query ? findFoods(sought, pantry) : undefined;

  const foodOf = ({ food }: Findings['phrase'][number]) => food && (swaps[food.foodRef] ?? food);

  /** What the text says by itself, which Save takes without another tap. */
  function entriesIn({ quickAdd, phrase }: Findings, key: string): PlateEntry[] {
    if (quickAdd) return [caloriesEntry(quickAdd, t.logging.quickAdd.title, key)];
    return phrase.flatMap((part) => {
      const food = foodOf(part);
      return food
        ? [foodEntry(knownFood(food, pantry), volumeUnit, part.stated ? part.grams : undefined)]
        : [];
    });
  }

  function show(view: FinderView, focusKey?: string) {
    setQuery('');
    setShown({ view, focusKey });
  }

  /** Moves what was understood onto the plate. Words that were not stay in the field. */
  function takeTyped() {
    const typed = findFoods(query.trim(), pantry);
    const entries = withEntries(plate, entriesIn(typed, newId()));
    const rest = typed.phrase.flatMap((part) => (part.food ? [] : part.text)).join(', ');
    return {
      entries,
      isReady: rest === '' && entries.length > 0 && entries.every(isComplete),
      review() {
        setPlate(entries);
        show('plate');
        setQuery(rest);
      },
    };
  }

  const has = (key: string) => plate.some((entry) => entry.key === key);
  const remove = (key: string) => setPlate((entries) => entries.filter((entry) => entry.key !== key));

  function put(entry: PlateEntry) {
    haptics.tap();
    setPlate((entries) => (entries.some(({ key }) => key === entry.key) ? entries : [...entries, entry]));
  }

  return {
    pantry,
    query,
    setQuery,
    findings,
    plate,
    view: shown.view === 'plate' && plate.length === 0 ? start.shelf : shown.view,
    focusKey: shown.focusKey,
    /** The plate with what is typed: what Save would store. */
    whole: withEntries(plate, findings ? entriesIn(findings, 'typed') : []),
    show,
    takeTyped,
    has,
    remove,
    foodOf,
    swap: (food: Food, other: Food) => setSwaps({ ...swaps, [food.foodRef]: other }),
    update: (changed: PlateEntry) =>
      setPlate((entries) => entries.map((entry) => (entry.key === changed.key ? changed : entry))),
    /** Adds it with its usual amount, or takes it off again, and stays in the list for the next one. */
    toggle(entry: PlateEntry) {
      if (has(entry.key)) return remove(entry.key);
      put(entry);
      show(shown.view);
    },
    /** Adds it and asks for the amount. */
    choose(entry: PlateEntry) {
      put(entry);
      show('plate', entry.key);
    },
  };
}

export type Finder = ReturnType<typeof useFinder>;
