import { File } from 'expo-file-system';

/** Reads a picked file from any offset. */
export async function readableOf(
  url: string,
): Promise<{ size: number; read(offset: number, length: number): Promise<Uint8Array> }> {
  const file = new File(url);
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open();
      try {
        handle.offset = offset;
        return await handle.readBytes(Math.min(length, file.size - offset));
      } finally {
        handle.close();
      }
    },
  };
}
