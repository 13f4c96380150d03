export { entitlementStore } from './store';
export { StoreRefusedError, type EntitlementStore } from './types';
