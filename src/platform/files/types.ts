/** The app's own files. A path is `folder/name`. A file is there whole or not at all. */
export interface Files {
  /** A URL that the surface and images can load, or null when there is no such file. */
  url(path: string): Promise<string | null>;
  /** In bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string): Promise<ReadableStream<Uint8Array<ArrayBuffer>>>;
  /** All of a small file. */
  bytes(path: string): Promise<Uint8Array>;
  write(
    path: string,
    content: Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array<ArrayBuffer>>,
  ): Promise<void>;
  /** Copies in a file from a blob URL on the web, or from a file or content URL on a phone. */
  copyIn(url: string, path: string): Promise<void>;
  /** Replaces what is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  /** The names in a folder. */
  list(folder: string): Promise<string[]>;
}
