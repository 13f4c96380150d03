export { pickFiles } from './pick';
export type { OutsideFile } from './types';
export { readableOf } from './readable';
