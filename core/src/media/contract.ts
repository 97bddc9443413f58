export type MediaResponseCode = never;
