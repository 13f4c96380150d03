import { transferHandlers, type TransferHandler } from 'comlink';

/** The part of `Blob` that books are read through. A `Blob` is one, and so is a large file on a phone. */
export interface BookFile {
  readonly size: number;
  /** Reads nothing yet. `start` and `end` are not negative. */
  slice(start: number, end?: number): BookFile;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface RangeSource {
  read(start: number, length: number): Promise<ArrayBuffer>;
  /** Of the whole source, in hex. */
  sha256(): Promise<string>;
}

/** A file of which only the parts that are read take memory. */
export class RangedFile implements BookFile {
  constructor(
    readonly source: RangeSource,
    readonly size: number,
    readonly offset = 0,
  ) {}

  slice(start: number, end = this.size): RangedFile {
    const length = Math.max(0, Math.min(end, this.size) - start);
    return new RangedFile(this.source, length, this.offset + start);
  }

  arrayBuffer(): Promise<ArrayBuffer> {
    return this.source.read(this.offset, this.size);
  }
}

type SentFile = [source: unknown, size: number, offset: number];

/** Lets a `RangedFile` be passed to a worker, as a `Blob` can be. The page and the worker both call it. */
export function shareRangedFiles(): void {
  const proxies = transferHandlers.get('proxy') as TransferHandler<RangeSource, unknown>;
  const handler: TransferHandler<RangedFile, SentFile> = {
    canHandle: (value) => value instanceof RangedFile,
    serialize({ source, size, offset }) {
      const [sent, ports] = proxies.serialize(source);
      return [[sent, size, offset], ports];
    },
    deserialize: ([sent, size, offset]) => new RangedFile(proxies.deserialize(sent), size, offset),
  };
  transferHandlers.set('rangedFile', handler);
}
