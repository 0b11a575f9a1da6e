import { targetsOn } from '@tracker/core/goals/goal';
import { targetsMet } from '@tracker/core/goals/targets-met';
import { dailyTotals } from '@tracker/core/nutrition/daily-totals';
import { shiftDate } from '@tracker/core/time/local-time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useDiary } from '../../data/diary-context';
import { monthQuery } from '../../data/period';
import { useLive } from '../../data/use-live';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useToday } from '../../platform/clock';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { MacroLine, useMacroTexts } from '../../ui/macro-line';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The rows of a month share one reading of it, so only the months on screen cost anything. */
export function DayRow({ date }: { date: string }) {
  const { history: t, common } = useMessages();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const month = useLive(monthQuery(useDiary(), date));
  const totals = dailyTotals([date], month?.meals ?? [], month?.water ?? [])[0]!;
  const macros = useMacroTexts(totals.nutrients, 0);
  if (!month) return <View style={styles.row} />;

  const met = targetsMet(totals, targetsOn(date, month.goals));
  const nearby = { [today]: common.today, [shiftDate(today, -1)]: common.yesterday };
  const title =
    nearby[date] ?? format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  const [kcal, water] = [format.kcal(totals.nutrients.kcal ?? 0), format.volume(totals.fluidMl)];
  return (
    <Touchable
      label={[title, kcal, ...macros, water, met.kcal && t.kcalMet, met.water && t.waterMet]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Day', { date })}
      style={styles.row}
    >
      <Row wrap justify="space-between" style={styles.line}>
        <Text variant="strong">{title}</Text>
        <Row gap="xs">
          {met.kcal && <Icon glyph={CircleCheck} color="energy" size={16} />}
          <Text variant="strong">{kcal}</Text>
        </Row>
      </Row>
      <Row wrap justify="space-between" style={styles.line}>
        <MacroLine nutrients={totals.nutrients} digits={0} />
        <Row gap="xs">
          {met.water && <Icon glyph={CircleCheck} color="water" size={16} />}
          <Text variant="label" color="water">
            {water}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, paddingVertical: space.md, gap: 2 },
  line: { rowGap: 0 },
});
