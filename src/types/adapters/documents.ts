export type DocumentAdapter = object;
