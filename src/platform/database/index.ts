export { openDatabase } from './open';
export * from './types';
