/** The clock and the ids, which core is always handed. */
export interface Stamp {
  now: Date;
  newId: () => string;
}
