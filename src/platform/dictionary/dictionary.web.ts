import { checkSize, DictionaryRefusal } from '@/domain/dictionary/refusal';
import type { Unxz } from '@/domain/dictionary/unpack';

export async function readPiece(name: string): Promise<Uint8Array> {
  const response = await fetch(`/dictionary/${name}`);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const unxz: Unxz = async ({ name, bytes }) => {
  const { XzReadableStream } = await import('xz-decompress');
  const reader = new XzReadableStream(new Blob([bytes as Uint8Array<ArrayBuffer>]).stream()).getReader();
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  for (let size = 0; ;) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new DictionaryRefusal('damaged', name, { cause });
    });
    if (done) return new Uint8Array(await new Blob(chunks).arrayBuffer());
    checkSize((size += value.length), name);
    chunks.push(new Uint8Array(value));
  }
};
