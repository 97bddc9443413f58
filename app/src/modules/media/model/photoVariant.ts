export type PhotoVariant = 'thumbnail' | 'full';
