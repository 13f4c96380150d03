import type { Feature } from '../feature';

export const sync: Feature = {};
export { useBookFile } from './use-book-file';
