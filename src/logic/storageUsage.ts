export const STORAGE_KINDS = ['rides', 'photos', 'records', 'shops', 'other'] as const;

export type StorageKind = (typeof STORAGE_KINDS)[number];

/** The byte count of each kind of stored data. */
export type StorageUsage = Record<StorageKind, number>;
