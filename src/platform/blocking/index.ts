export { blocking } from './blocking';
export type { Block, Picked } from './types';
