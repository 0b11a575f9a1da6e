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

/** Each witness is what one treatment of a photo gave. Two must give the same number, firmly when added up. */
export function agreedScan(witnesses: readonly Scan[][]) {
  const totals = new Map<string, Scan>();
  for (const scan of witnesses.flat())
    totals.set(scan.text, { ...scan, lineCount: scan.lineCount + (totals.get(scan.text)?.lineCount ?? 0) });
  const isSeconded = ({ text }: Scan) =>
    witnesses.filter((scans) => scans.some((scan) => scan.text === text)).length > 1;
  return [...totals.values()].find((total, _, all) => isSeconded(total) && isFirmScan(total, all));
}
