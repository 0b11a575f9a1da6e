export type ImportingParams = { Import: undefined };
