import type { ReactNode } from 'react';

/** What every step of the product screen shows. */
export interface StepProps {
  photoUri?: string;
  /** For the header. */
  actions?: ReactNode;
}
