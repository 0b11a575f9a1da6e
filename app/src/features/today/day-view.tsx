import { targetsOn } from '@tracker/core/goals/goal';
import { dayTotals } from '@tracker/core/nutrition/totals';
import { drinksOf } from '@tracker/core/water/drinks';
import type { ReactNode } from 'react';
import { useDiary } from '../../data/diary-context';
import { periodQuery } from '../../data/period';
import { useLive } from '../../data/use-live';
import { useToday } from '../../platform/clock';
import { Loading } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { MealGroups } from './meal-groups';
import { NoMeals } from './no-meals';
import { NutritionSummary } from './nutrition-summary';
import { Suggestions } from './suggestions';
import { WaterCard } from './water-card';

interface DayViewProps {
  shownDate: string;
  /** The day that new entries go to. Today leaves it out, so that they follow the clock past midnight. */
  date?: string;
  children?: ReactNode;
}

export function DayView({ shownDate, date, children }: DayViewProps) {
  const isToday = useToday() === shownDate;
  const day = useLive(periodQuery(useDiary(), shownDate));
  if (!day) return <Loading />;

  const targets = targetsOn(shownDate, day.goals);
  const { nutrients, fluidMl } = dayTotals(day.meals, day.water);
  return (
    <>
      <Stack gap="lg">
        <NutritionSummary meals={day.meals} eaten={nutrients} targets={targets} />
        <WaterCard
          date={date}
          isToday={isToday}
          drinks={drinksOf(day.meals, day.water)}
          fluidMl={fluidMl}
          targetMl={targets.waterMl}
        />
      </Stack>
      <Suggestions date={shownDate} />
      {day.meals.length > 0 ? (
        <MealGroups meals={day.meals} date={date} />
      ) : (
        <NoMeals date={date} isToday={isToday} />
      )}
      {children}
    </>
  );
}
