export type SyncServices = object;
