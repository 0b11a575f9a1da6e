import { z } from 'zod';
import { parseDecimal } from '../../text/decimal.ts';

/** Both apps write a number as a number, as text or as null. Anything else is unknown. */
export const looseNumber = z
  .unknown()
  .transform((value) =>
    typeof value === 'string' ? parseDecimal(value, '.') : typeof value === 'number' ? value : undefined,
  )
  .optional();

export const looseText = z.string().optional().catch(undefined);
