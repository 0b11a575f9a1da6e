import type { Meal } from '@tracker/core/meals/meal';
import type { LeaveAfter } from '../../ui/meal/use-open-meal';

export interface ReviewProps {
  meal: Meal;
  photoUri: string | undefined;
  leaveAfter: LeaveAfter;
}
