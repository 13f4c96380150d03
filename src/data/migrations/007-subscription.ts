import { recordTable } from './record-table';

export const subscription: string[] = recordTable(
  'entitlement',
  'active INTEGER NOT NULL, expiresAt INTEGER, productId TEXT NOT NULL',
);
