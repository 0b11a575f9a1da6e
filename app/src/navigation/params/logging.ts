import type { LogTarget } from './log-target';

export type LoggingParams = {
  FoodSearch: (LogTarget & { drinks?: boolean }) | undefined;
};
