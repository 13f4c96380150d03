/** How browsers, SQLite, iOS (also in German) and Android each say it. SQLite calls some writes without room an I/O error. */
const STORAGE_FULL =
  /QuotaExceeded|SQLITE_FULL|SQLITE_IOERR|disk I\/O error|disk is full|ENOSPC|No space left|out of space|enough space|Speicherplatz/i;

export const isStorageFull = (error: unknown): boolean => STORAGE_FULL.test(String(error));
