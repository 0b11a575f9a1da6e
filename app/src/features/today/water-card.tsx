import { paceAt } from '@tracker/core/reminders/window';
import { clockTimeOf, toTimestamp } from '@tracker/core/time/local-time';
import type { Drink } from '@tracker/core/water/drinks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../data/diary-context';
import { useFormat, useMessages } from '../../i18n/locale';
import { useClock } from '../../platform/clock';
import { Icon } from '../../ui/icon';
import { Panel, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DrinksSheet } from './drinks-sheet';
import { WaterButtons } from './water-buttons';

interface WaterCardProps {
  date?: string;
  isToday: boolean;
  drinks: readonly Drink[];
  fluidMl: number;
  targetMl: number;
}

const PACE_STEP_ML = 50;
const clockTimeAt = (now: Date) => clockTimeOf(toTimestamp(now));

export function WaterCard({ date, isToday, drinks, fluidMl, targetMl }: WaterCardProps) {
  const { water: t } = useMessages().today;
  const format = useFormat();
  const [showsDrinks, setShowsDrinks] = useState(false);
  const pace = paceAt(useClock(clockTimeAt), useSettings().reminders);

  const isMet = fluidMl >= targetMl;
  const showsPace = isToday && !isMet && pace > 0 && pace < 1;
  const behindMl = Math.round((pace * targetMl - fluidMl) / PACE_STEP_ML) * PACE_STEP_ML;
  const paceText = behindMl > 0 ? t.behind(format.volume(behindMl)) : t.onPace;
  const status = isMet ? t.met : showsPace ? paceText : undefined;
  const amount = `${format.volumeNumber(fluidMl)} / ${format.volume(targetMl)}`;

  return (
    <Panel color="waterTint" style={styles.card}>
      <Touchable
        label={[t.title, amount, status].filter(Boolean).join(', ')}
        onPress={() => setShowsDrinks(true)}
      >
        <Row>
          <Icon glyph={Droplet} color="water" size={22} />
          <Stack grow>
            <Row wrap justify="space-between" style={styles.heading}>
              <Text variant="strong">{t.title}</Text>
              <Text variant="strong">{amount}</Text>
            </Row>
            {status && (
              <Text variant="caption" color="muted">
                {status}
              </Text>
            )}
          </Stack>
          <Icon glyph={ChevronRight} color="muted" size={16} />
        </Row>
      </Touchable>
      <ProgressBar
        label={t.title}
        color="water"
        height={10}
        share={fluidMl / targetMl}
        mark={showsPace ? pace : undefined}
      />
      <WaterButtons date={date} />
      {showsDrinks && <DrinksSheet drinks={drinks} onClose={() => setShowsDrinks(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, gap: space.sm },
  heading: { rowGap: 0 },
});
