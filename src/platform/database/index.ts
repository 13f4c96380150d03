export { openDamaged, openDatabase } from './open';
export * from './types';
