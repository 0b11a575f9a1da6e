import { CalculatorScreen } from '../../features/body/calculator-screen';
import { WeightScreen } from '../../features/body/weight-screen';
import { RemindersScreen } from '../../features/reminders/reminders-screen';
import { ContainersScreen } from '../../features/settings/containers-screen';
import { TargetsScreen } from '../../features/settings/targets-screen';
import { DayScreen } from '../../features/today/day-screen';
import type { Screens } from '../routes';

export const diaryScreens: Screens = {
  Calculator: { component: CalculatorScreen },
  Weight: { component: WeightScreen },
  Containers: { component: ContainersScreen },
  Day: { component: DayScreen },
  Reminders: { component: RemindersScreen },
  Targets: { component: TargetsScreen },
};
