export type { Ending } from './ending';
export * from './positions';
export * from './session';
export * from './sitting';
