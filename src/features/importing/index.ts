import type { Feature } from '../feature';
import { ImportLayer } from './ImportLayer';

export { sweepFiles } from './file-lock';
export { importBook, passwords } from './import-book';
export { PasswordSheet } from './PasswordSheet';
export { endPreview, usePreview } from './preview';
export { pickAndImport } from './queue';
export { openSample } from './sample/open-sample';

export const importing: Feature = { layer: () => ImportLayer };
