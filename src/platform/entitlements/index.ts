export { entitlementStore } from './store';
export type { EntitlementStore } from './types';
