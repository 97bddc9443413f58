/** The keys of any member of `Union`; `keyof` gives only those that all members have. */
export type UnionKeys<Union> = Union extends unknown ? keyof Union : never;
