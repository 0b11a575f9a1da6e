import { targetsOn } from '@tracker/core/goals/goal';
import { useToday } from '../platform/clock';
import { useDiary } from './diary-context';
import { useLive } from './use-live';

/** Today's targets; undefined while loading. */
export function useTargets() {
  const today = useToday();
  const goals = useLive(useDiary().goals.all());
  return goals && targetsOn(today, goals);
}
