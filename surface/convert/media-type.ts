const SIGNATURES: [start: RegExp, type: string][] = [
  [/^\xff\xd8/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^GIF8/, 'image/gif'],
  [/^RIFF....WEBP/s, 'image/webp'],
  [/^....ftypavif/s, 'image/avif'],
  [/^BM/, 'image/bmp'],
  [/^OTTO/, 'font/otf'],
  [/^(\0.\0\0|true)/, 'font/ttf'],
];

/** Each byte as one character. */
export const bytewise = (bytes: Uint8Array): string => new TextDecoder('latin1').decode(bytes);

/** The type of a picture or a font, by its first bytes. */
export function mediaTypeOf(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([signature]) => signature.test(start))?.[1] ?? 'application/octet-stream';
}
