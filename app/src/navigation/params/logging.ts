import type { ReplyParams } from '../replies';
import type { LogTarget } from './log-target';

export type LoggingParams = {
  FoodSearch: (LogTarget & { drinks?: boolean }) | undefined;
  PickFoods: ReplyParams & { query?: string; single?: boolean };
  Dish: { dishId: string };
  MyFoods: undefined;
  CustomFood: (ReplyParams & { foodRef?: string; name?: string }) | undefined;
  Recipe: (ReplyParams & { foodRef?: string }) | undefined;
};
