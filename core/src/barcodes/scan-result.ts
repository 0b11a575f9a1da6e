import { z } from 'zod';

/** The part of a zxing result that server and browser both use. */
export interface Scan {
  text: string;
  extra: string;
  /** How many rows of pixels gave this number. */
  lineCount: number;
}

const extraSchema = z.object({ UPCE: z.string().optional() });

/** zxing expands UPC-E, while phones' scanners give its eight digits as printed. */
export const printedTextOf = ({ text, extra }: Scan) =>
  extraSchema.parse(JSON.parse(extra || '{}')).UPCE ?? text;

const FIRM_LINES = 10;
const FIRM_LEAD = 3;

/** One misreading in ten passes the check digit, but it seldom repeats on many rows or leads the others. */
export const isFirmScan = (scan: Scan, all: readonly Scan[]) =>
  scan.lineCount >= FIRM_LINES &&
  all.every((other) => other.text === scan.text || scan.lineCount >= FIRM_LEAD * other.lineCount);
