import type { CallInput, Emit, EventData, Handlers } from '@protocol';
import { RangedFile, type BookFile } from './book-file';
import { loadBlob } from './load';

/** Up to this size, reading a file whole costs little memory and is quicker than asking for its parts. */
const WHOLE_FILE_BYTES = 8 * 1024 * 1024;
/** The most that one message carries, so that the app stays responsive. */
const MESSAGE_BYTES = 512 * 1024;

type Question = EventData<'fileAsked'>['question'];

const waiting = new Map<number, (reply: CallInput<'answerFile'>) => void>();
let send: Emit;
let lastId = 0;

export function createFileHandlers(emit: Emit): Handlers<'answerFile'> {
  send = emit;
  return {
    answerFile(reply) {
      waiting.get(reply.id)?.(reply);
      waiting.delete(reply.id);
      return null;
    },
  };
}

function askApp(question: Question): Promise<string | number> {
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, (reply) =>
      'error' in reply ? reject(new Error(reply.error)) : resolve(reply.answer),
    );
    send('fileAsked', { id: lastId, question });
  });
}

async function readRange(url: string, start: number, length: number): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(length);
  for (let filled = 0; filled < length;) {
    const part = { start: start + filled, length: Math.min(MESSAGE_BYTES, length - filled) };
    const binary = atob(String(await askApp({ wanted: 'range', url, ...part })));
    if (binary.length === 0) throw new Error(`${url} became shorter while it was read`);
    for (let index = 0; index < binary.length; index++) bytes[filled++] = binary.charCodeAt(index);
  }
  return bytes.buffer;
}

/**
 * Opens a book's file. A WebView reads a file URL into memory whole, so the app reads a large one for it, in ranges.
 * Only the main script may call this: a lazy script has no connection to the app, and is handed the file.
 */
export async function openFile(url: string): Promise<BookFile> {
  if (!url.startsWith('file:')) return loadBlob(url);
  const size = Number(await askApp({ wanted: 'size', url }));
  if (size <= WHOLE_FILE_BYTES) return loadBlob(url);
  return new RangedFile(
    {
      read: (start, length) => readRange(url, start, length),
      sha256: async () => String(await askApp({ wanted: 'sha256', url })),
    },
    size,
  );
}
