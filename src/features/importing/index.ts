import type { Feature } from '../feature';
import { ImportLayer } from './ImportLayer';

export { sweepFiles, whileAdding } from './file-lock';
export { importBook } from './import-book';
export { passwords } from './passwords';
export { locateAnchors, placeMarks, sourceOf } from './place-anchors';
export { PasswordSheet } from './PasswordSheet';
export { importFiles, pickAndImport } from './queue';
export { ReplaceFileRow } from './ReplaceFileRow';
export { openSample } from './sample/open-sample';

export const importing: Feature = { layer: () => ImportLayer };
