export interface Export {
  name: string;
  type: string;
  content: Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array<ArrayBuffer>>;
}

const MAX_NAME_CHARS = 80;

/** A name that every file system takes, whatever a book is called. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w+)?$/s.exec(name) ?? [];
  const safe = stem.replace(/[\0-\x1f\x7f/\\:*?"<>|#%\u202a-\u202e]+/g, ' ').replace(/^[\s.]+/, '');
  return ([...safe].slice(0, MAX_NAME_CHARS).join('').trim() || 'export') + extension;
}
