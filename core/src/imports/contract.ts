export type ImportResponseCode = never;
