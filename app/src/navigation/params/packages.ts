import type { LogTarget } from './log-target';

export type PackagesParams = {
  Product: LogTarget & { barcode: string };
};
