export type OfflineEdit = [type: string, payload: object];
