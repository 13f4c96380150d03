import { MINUTE_MS } from '@/domain/duration';
import { undoAll, type Undo } from '@/data/undo';
import type { Writer } from '@/data/writer';
import { useSave } from '../live';

/** For this long, the opposite tick on the same books is a change of mind, also after their menu was closed. */
const SECOND_THOUGHTS_MS = 2 * MINUTE_MS;

const lastTicks = new Map<string, { books: string; on: boolean; at: number; undo: Undo } | null>();

/**
 * A tick for some books, where a change of mind takes back exactly what the tick did: books that were already so, and
 * their dates, stay as they were. Resolves to the way to undo a change that was not itself a change of mind.
 */
export function useUndoableTick(
  name: string,
  bookIds: string[],
  change: (writer: Writer, bookId: string, on: boolean) => Promise<Undo | null>,
): (on: boolean) => Promise<Undo | null> {
  const save = useSave();
  const books = [...bookIds].sort().join();
  return async (on) => {
    let undo: Undo | null = null;
    const at = Date.now();
    const saved = await save(async (writer) => {
      const known = lastTicks.get(name);
      const last = known?.books === books && Math.abs(at - known.at) < SECOND_THOUGHTS_MS ? known : null;
      if (last && last.on !== on) return last.undo(writer);
      const undos: (Undo | null)[] = [];
      for (const id of bookIds) undos.push(await change(writer, id, on));
      undo = undoAll([...undos, last?.undo ?? null]);
    });
    if (saved) lastTicks.set(name, undo && { books, on, at, undo });
    return saved ? undo : null;
  };
}
