import { calculateTargets } from '@tracker/core/body/calculate-targets';
import { estimateExpenditure, EXPENDITURE_DAYS, NEEDED } from '@tracker/core/body/expenditure';
import type { TrendPoint } from '@tracker/core/body/weight-trend';
import { dailyTotals } from '@tracker/core/nutrition/daily-totals';
import { datesEnding, shiftDate } from '@tracker/core/time/local-time';
import { setTargets } from '../../data/actions/set-targets';
import { useDiary, useSettings } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useTargets } from '../../data/use-targets';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useToday } from '../../platform/clock';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { useWeightMeasure } from './use-weight-measure';

/** Closer than this is within the estimate's own noise. */
const WORTH_CHANGING_KCAL = 50;

export function EnergyUse({ trend, kg }: { trend: readonly TrendPoint[]; kg: number }) {
  const { energy: t } = useMessages().body;
  const format = useFormat();
  const { describe } = useWeightMeasure();
  const today = useToday();
  // Today is not over, so its meals are left out.
  const [from, yesterday] = [shiftDate(today, -EXPENDITURE_DAYS), shiftDate(today, -1)];
  const meals = useLive(useDiary().meals.between(from, yesterday));
  if (!meals) return null;

  const weights = trend.filter(({ localDate }) => localDate >= from && localDate <= today);
  const { loggedDays, weighIns, estimate } = estimateExpenditure(
    dailyTotals(datesEnding(yesterday, EXPENDITURE_DAYS), meals, []),
    weights,
  );
  return (
    <Panel gap="sm">
      <Text variant="label" color="muted" level={2}>
        {t.title}
      </Text>
      {estimate ? (
        <>
          <Text variant="heading">{t.perDay(format.kcal(estimate.kcal))}</Text>
          <Text variant="caption">{t.basis(loggedDays, describe(estimate.kgPerWeek, 2))}</Text>
          <TargetOffer expenditure={estimate.kcal} kg={kg} />
        </>
      ) : (
        <Text variant="caption">
          {t.needs(NEEDED.loggedDays, NEEDED.weighIns)} {t.progress(loggedDays, weighIns)}
        </Text>
      )}
    </Panel>
  );
}

/** A target only ever changes by the user's own tap. */
function TargetOffer({ expenditure, kg }: { expenditure: number; kg: number }) {
  const t = useMessages();
  const format = useFormat();
  const navigation = useAppNavigation();
  const diary = useDiary();
  const { profile } = useSettings();
  const current = useTargets();
  if (!current) return null;
  if (!profile)
    return (
      <Button compact label={t.body.calculator.title} onPress={() => navigation.navigate('Calculator')} />
    );

  const offered = { ...calculateTargets(profile, kg, expenditure), waterMl: current.waterMl };
  if (Math.abs(offered.kcal - current.kcal) < WORTH_CHANGING_KCAL)
    return <Text variant="label">{t.body.energy.matches}</Text>;

  const apply = async () => {
    await setTargets(diary, offered);
    showToast({ message: t.settings.targets.saved, undo: () => setTargets(diary, current) });
  };
  return <Button compact label={t.body.energy.apply(format.kcal(offered.kcal))} onPress={apply} />;
}
