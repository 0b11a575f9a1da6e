import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button, IconButton } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { Divider } from '../../ui/layout';
import { Screen, tabContent } from '../../ui/screen';
import { DayRow } from './day-row';
import { GoToDateSheet } from './go-to-date-sheet';
import { Trends } from './trends';

const PAGE = 60;

export function HistoryScreen() {
  const { history: t, common } = useMessages();
  const navigation = useAppNavigation();
  const [count, setCount] = useState(PAGE);
  const [asksDate, setAsksDate] = useState(false);
  const dates = useLive(useDiary().days(count), { keepPrevious: true });

  const empty = (
    <EmptyState icon={CalendarDays} title={t.emptyTitle} message={t.emptyMessage}>
      <Button
        compact
        variant="secondary"
        label={t.goToToday}
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
    </EmptyState>
  );
  return (
    <Screen
      kind="tab"
      scroll={false}
      title={common.tabs.History}
      actions={
        <IconButton
          icon={CalendarDays}
          color="onAwning"
          label={t.goToDate}
          onPress={() => setAsksDate(true)}
        />
      }
    >
      <FlatList
        data={dates}
        keyExtractor={(date) => date}
        renderItem={({ item }) => <DayRow date={item} />}
        contentContainerStyle={tabContent}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={dates?.length ? <Trends /> : undefined}
        ListEmptyComponent={dates ? empty : <Loading />}
        initialNumToRender={6}
        windowSize={7}
        onEndReached={() => dates?.length === count && setCount(count + PAGE)}
      />
      {asksDate && <GoToDateSheet onClose={() => setAsksDate(false)} />}
    </Screen>
  );
}
