/** How browsers, SQLite, iOS and Android each say it. */
const STORAGE_FULL = /QuotaExceeded|SQLITE_FULL|disk is full|ENOSPC|No space left|out of space|enough space/i;

export const isStorageFull = (error: unknown): boolean => STORAGE_FULL.test(String(error));
