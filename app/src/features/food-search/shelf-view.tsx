import type { Occasion } from '@tracker/core/logging/habits';
import { foodEntry } from '@tracker/core/logging/plate';
import { sectionsOf, type Shelf } from '@tracker/core/logging/shelves';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import { useHabits } from '../../data/use-habits';
import { useLocale } from '../../i18n/locale';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { FoodSections, type Picking } from './food-sections';
import { LibraryStatus } from './library-status';
import { NewFoodButtons } from './new-food-buttons';
import type { Finder } from './use-finder';

/** By then the user has found the field, and the room is better spent on their own foods. */
const TIP_UNTIL_DISHES = 2;

interface ShelfViewProps {
  shelf: Shelf;
  pantry: Finder['pantry'];
  occasion: Occasion;
  picking: Picking;
}

export function ShelfView({ shelf, pantry, occasion, picking }: ShelfViewProps) {
  const { messages, volumeUnit } = useLocale();
  const { search: t, myFoods } = messages.logging;
  const habits = useHabits(occasion);
  if (!habits) return null;

  const sections = sectionsOf(shelf, pantry, habits);
  const isEmpty = sections.length === 0;
  const showsTip = shelf === 'suggested' && picking.toggle && pantry.dishes.length < TIP_UNTIL_DISHES;
  return (
    <>
      {showsTip && <Notice icon={MessageSquareText} title={t.tipTitle} message={t.tip(t.tipExample)} />}
      {shelf === 'mine' && (
        <NewFoodButtons onCreated={(food) => picking.choose(foodEntry(food, volumeUnit))} />
      )}
      <FoodSections sections={sections} picking={picking} />
      {shelf === 'mine' && isEmpty && (
        <EmptyState icon={NotebookPen} title={myFoods.emptyTitle} message={myFoods.empty} />
      )}
      {shelf === 'favourites' && isEmpty && (
        <EmptyState icon={Star} title={t.noFavouritesTitle} message={t.noFavourites} />
      )}
      {(shelf === 'suggested' || shelf === 'drinks') && <LibraryStatus state={pantry.libraryState} />}
    </>
  );
}
