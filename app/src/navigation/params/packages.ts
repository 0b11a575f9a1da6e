import type { LogTarget } from './log-target';

export type PackagesParams = {
  /** A scanned `barcode`, or the photo of a package in `mealId`, or the label photographed for that barcode. */
  Product: (LogTarget & { barcode?: string; mealId?: string }) | undefined;
};
