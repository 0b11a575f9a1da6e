import { useState } from 'react';
import type { z } from 'zod';

/** The fields of a form, where an emptied number is `undefined`. Problems show once the user has tried to save. */
export function useFields<Fields extends object, Checked>(schema: z.ZodType<Checked>, initial: Fields) {
  const [edited, setEdited] = useState<Fields>();
  const [tried, setTried] = useState(false);
  const values = edited ?? initial;
  const { data: checked, error } = schema.safeParse(values);
  return {
    values,
    checked,
    hasChanges: edited !== undefined,
    set: (change: Partial<Fields>) => setEdited((earlier) => ({ ...(earlier ?? initial), ...change })),
    problemOf: (field: keyof Fields) =>
      tried ? error?.issues.find(({ path }) => path[0] === field) : undefined,
    submit: <Result>(onValid: (checked: Checked) => Result) => {
      setTried(true);
      return checked === undefined ? undefined : onValid(checked);
    },
  };
}

export type Form<Fields extends object> = Pick<
  ReturnType<typeof useFields<Fields, unknown>>,
  'values' | 'set' | 'problemOf'
>;
