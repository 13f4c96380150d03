/** Names in the bundles that the oldest phones lack, and why each does no harm. */

/** By the core-js inside pdf.js's legacy build, or by pdf.js itself. */
const FILLED_IN_BY_PDFJS =
  `bytes take toArray with try sumPrecise difference intersection union rawJSON isRawJSON
  fromBase64 setFromBase64 setFromHex toBase64`.split(/\s+/);
/** By `surface/worker/pdfjs-polyfills.ts`. */
const FILLED_IN_BY_US = ['withResolvers', 'transferToFixedLength', 'toSpliced', 'Array.toSpliced'];

export const HARMLESS = {
  // Methods of colord's and of our own classes, which share a name with a newer built-in.
  everywhere: ['toHex', 'drop', 'resize'],
  // @scure/base looks for them first.
  'main.js': ['fromBase64', 'toBase64'],
  // mediabunny looks for the second first, and needs the first only for sound.
  'cards.js': ['EncodedAudioChunk', 'transferToFixedLength'],
  // The last two are in pdf.js's editors and text layer, which the reader does not use.
  'pdf.js': [...FILLED_IN_BY_PDFJS, ...FILLED_IN_BY_US, 'color-mix(', 'round(down'],
  // pdf.js looks for the decoder first, and `dump` is a method of its own.
  'pdf-worker.js': [...FILLED_IN_BY_PDFJS, ...FILLED_IN_BY_US, 'ImageDecoder', 'dump'],
};
