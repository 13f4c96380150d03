import { query } from '../query';
import type { Undo } from '../undo';
import type { Writer } from '../writer';

export interface Thought {
  id: string;
  text: string;
}

/** In the order in which they were parked. */
export const getThoughts = query(['thought'], (db): Promise<Thought[]> =>
  db
    .selectFrom('thought')
    .select(['id', 'text'])
    .where('deleted', '=', (eb) => eb.lit(0))
    .orderBy('createdAt')
    .execute(),
);

export const addThought = (writer: Writer, { id, text }: Thought, now: number): Promise<void> =>
  writer.put('thought', id, { text, createdAt: now });

export async function clearThoughts(writer: Writer, ids: string[]): Promise<Undo> {
  for (const id of ids) await writer.remove('thought', id);
  return async (later) => {
    for (const id of ids) await later.revive('thought', id);
  };
}
