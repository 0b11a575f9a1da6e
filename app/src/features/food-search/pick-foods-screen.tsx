import { itemsOf, type PlateEntry } from '@tracker/core/logging/plate';
import { toTimestamp } from '@tracker/core/time/local-time';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { pickedFoods } from '../../navigation/pick-foods';
import { useReply } from '../../navigation/replies';
import type { ScreenProps } from '../../navigation/routes';
import { FinderScreen } from './finder-screen';
import { useFinder } from './use-finder';

export function PickFoodsScreen({ route: { params }, navigation }: ScreenProps<'PickFoods'>) {
  const { common, logging: t } = useMessages();
  const { newId } = useDiary();
  const reply = useReply(pickedFoods, params?.replyTo);
  const finder = useFinder({ query: params?.query, shelf: 'suggested' });
  const [at] = useState(() => toTimestamp(new Date()));
  const single = params?.single === true;

  async function answer(entries: PlateEntry[]) {
    reply(entries.flatMap((entry) => itemsOf(entry, newId)));
    return () => navigation.isFocused() && navigation.goBack();
  }

  return (
    <FinderScreen
      title={single ? t.search.replaceTitle : t.search.title}
      finder={finder}
      occasion={{ at }}
      single={single}
      doneLabel={common.done}
      onDone={answer}
    />
  );
}
