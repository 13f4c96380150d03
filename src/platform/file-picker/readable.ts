import { File, FileMode } from 'expo-file-system';

/** Reads a picked file from any offset. */
export async function readableOf(
  url: string,
): Promise<{ size: number; read(offset: number, length: number): Promise<Uint8Array> }> {
  const file = new File(url);
  const { size } = file;
  return {
    size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(Math.max(0, Math.min(length, size - offset)));
      } finally {
        handle.close();
      }
    },
  };
}
