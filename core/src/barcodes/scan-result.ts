import { z } from 'zod';

const extraSchema = z.object({ UPCE: z.string().optional() });

/** What a zxing result says as printed. zxing expands UPC-E, while phones' scanners give its eight digits. */
export const printedTextOf = ({ text, extra }: { text: string; extra: string }) =>
  extraSchema.parse(JSON.parse(extra || '{}')).UPCE ?? text;
