import { useRef } from 'react';
import { undoAll, type Undo } from '@/data/undo';
import type { Writer } from '@/data/writer';
import { useSave } from '../live';

/**
 * A tick for some books, where a change of mind takes back exactly what the tick did: books that were already so, and
 * their dates, stay as they were. Resolves to the way to undo a change that was not itself a change of mind.
 */
export function useUndoableTick(
  bookIds: string[],
  change: (writer: Writer, bookId: string, on: boolean) => Promise<Undo | null>,
): (on: boolean) => Promise<Undo | null> {
  const save = useSave();
  const last = useRef<{ on: boolean; undo: Undo } | null>(null);
  return async (on) => {
    let undo: Undo | null = null;
    const saved = await save(async (writer) => {
      if (last.current && last.current.on !== on) return last.current.undo(writer);
      const undos: (Undo | null)[] = [];
      for (const id of bookIds) undos.push(await change(writer, id, on));
      undo = undoAll([...undos, last.current?.undo ?? null]);
    });
    if (saved) last.current = undo && { on, undo };
    return saved ? undo : null;
  };
}
