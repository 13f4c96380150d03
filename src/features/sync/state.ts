import { create } from 'zustand';
import type { SyncRunner, SyncStatus } from '@/sync/runner';

/** The runner is null while sync is off, and undefined until that is known. So is the status. */
export const useSync = create<{ runner?: SyncRunner | null; status?: SyncStatus | null }>(() => ({}));
