/** Timestamps carry offsets, so they are compared as moments and not as text. */
export const latest = (a: string | undefined, b: string) => (a && Date.parse(a) > Date.parse(b) ? a : b);
