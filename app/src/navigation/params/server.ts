export type ServerParams = { Server: undefined; Pair: { url?: string; token?: string } };
