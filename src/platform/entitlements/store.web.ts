import { buildSettings } from '../build-settings';
import { localStore } from './local';
import type { EntitlementStore } from './types';

export const entitlementStore: EntitlementStore | null = buildSettings.freeOnWeb ? localStore : null;
