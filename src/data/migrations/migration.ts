import type { SqlConnection } from '@/platform/database/types';

/** Statements, and functions for what a statement can't do. */
export type Migration = (string | ((sql: SqlConnection) => Promise<void>))[];
