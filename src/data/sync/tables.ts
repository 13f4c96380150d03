import { entities, type EntityName } from '../schema';

declare module '../schema' {
  interface LocalTables {
    /** Records of a newer version that this one can't read. They are kept, and passed on. */
    foreignRecord: { id: string; json: string; unsent: string | null };
    /** What a transport remembers about its remote. It is emptied when the remote changes. */
    syncNote: { key: string; value: string };
  }
}

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];
export const RECORD_TABLES = [...ENTITY_NAMES, 'foreignRecord'] as const;
/** Sorts before every stamp. */
export const RESEND = '0';
