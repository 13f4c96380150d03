import { EventEmitter, once } from 'node:events';
import { open } from 'node:fs/promises';

const CHUNK_BYTES = 64 * 1024;

/** One file on its way from the mirror to the disk. Any number of readers can follow it meanwhile. */
export class Transfer {
  /** How much is on the disk. */
  bytes = 0;
  followed = false;
  private state: 'running' | 'sound' | 'dropped' = 'running';
  private readonly changes = new EventEmitter().setMaxListeners(0);

  /** The size is null where the mirror did not say it. */
  constructor(
    private readonly path: string,
    readonly size: number | null,
  ) {}

  get running(): boolean {
    return this.state === 'running';
  }

  grow(bytes: number): void {
    this.bytes += bytes;
    this.changes.emit('change');
  }

  end(state: 'sound' | 'dropped'): void {
    this.state = state;
    this.changes.emit('change');
  }

  /** The last byte is held back until the file has been checked, so that a damaged one never arrives complete. */
  async *follow(): AsyncGenerator<Uint8Array> {
    this.followed = true;
    const file = await open(this.path);
    try {
      for (let sent = 0; this.state !== 'sound' || sent < this.bytes;) {
        if (this.state === 'dropped') throw new Error('The transfer was dropped');
        const length = Math.min(CHUNK_BYTES, this.bytes - sent - Number(this.running));
        if (length > 0) {
          yield (await file.read(Buffer.alloc(length), 0, length, sent)).buffer;
          sent += length;
        } else await once(this.changes, 'change');
      }
    } finally {
      await file.close();
    }
  }
}
