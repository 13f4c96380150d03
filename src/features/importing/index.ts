import type { Feature } from '../feature';
import { ImportLayer } from './ImportLayer';

export { sweepFiles, whileAdding } from './file-lock';
export { importBook, passwords } from './import-book';
export { PasswordSheet } from './PasswordSheet';
export { pickAndImport } from './queue';
export { openSample } from './sample/open-sample';

export const importing: Feature = { layer: () => ImportLayer };
