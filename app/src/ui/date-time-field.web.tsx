import { clockTimeSchema, localDateSchema } from '@tracker/core/time/local-time';
import { useState } from 'react';
import type { DateTimeFieldProps } from './date-time-props';
import { FieldFrame } from './field-frame';
import { fontFamily } from './fonts';
import { TOUCH_TARGET, useColors, useIsDark } from './theme';

// A year is typed digit by digit, passing through 0002 and 0020.
const SCHEMAS = { date: localDateSchema.refine((date) => date >= '1900'), time: clockTimeSchema };

export function DateTimeField({ mode, value, onChange, ...frame }: DateTimeFieldProps) {
  // A half-typed date is kept here, so the owner only ever sees whole ones.
  const [unfinished, setUnfinished] = useState<string>();
  const style = {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    padding: 0,
    border: 0,
    background: 'none',
    color: useColors().ink,
    colorScheme: useIsDark() ? 'dark' : 'light',
    font: `16px ${fontFamily('strong')}`,
  };
  return (
    <FieldFrame {...frame}>
      <input
        type={mode}
        aria-label={frame.label}
        value={unfinished ?? value}
        style={style}
        onBlur={() => setUnfinished(undefined)}
        onChange={({ target }) => {
          const isWhole = SCHEMAS[mode].safeParse(target.value).success;
          setUnfinished(isWhole ? undefined : target.value);
          if (isWhole) onChange(target.value);
        }}
      />
    </FieldFrame>
  );
}
