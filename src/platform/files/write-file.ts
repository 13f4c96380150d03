import { FileMode, type File } from 'expo-file-system';

export const PIECE_BYTES = 1024 * 1024;

/**
 * Makes a new file. On Android the library's own `write` keeps what fits on a full disk and reports no error, and its
 * stream leaves the file open after one.
 */
export async function writeFile(
  file: File,
  content: Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array<ArrayBuffer>>,
): Promise<void> {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  async function write(bytes: Uint8Array): Promise<void> {
    for (let start = 0; start < bytes.length; start += PIECE_BYTES)
      await handle.writeBytes(bytes.subarray(start, start + PIECE_BYTES));
  }
  try {
    await ('pipeTo' in content ? content.pipeTo(new WritableStream({ write })) : write(content));
  } finally {
    handle.close();
  }
}
