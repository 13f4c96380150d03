import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addHighlight, getHighlight } from '@/data/highlights/highlights';
import { setNote } from '@/data/highlights/notes';
import { getBook } from '@/data/library/books';
import { deleteBook } from '@/data/library/deletion';
import { getShelfBooks } from '@/data/library/lists';
import { setShelved } from '@/data/library/shelves';
import { putBook, putPosition } from '@testing/store';
import { logTransport } from './log-transport';
import { memoryFolder, openDevice, passage, recordsOf } from './testing/stand-ins';

const DAY = 86_400_000;

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom('highlight', 'note', 'note', 'rewrite', 'delete', 'shelve', 'deleteBook', 'read'),
  pick: fc.nat(50),
  syncs: fc.constantFrom(true, true, false),
  fault: fc.constantFrom('none', 'none', 'reorder', 'repeat', 'partial', 'cutBeforeWrite', 'cutAfterWrite'),
});

/** A folder that reorders, repeats and withholds deliveries, and whose writes are cut short. */
function unreliable(folder, world) {
  return {
    ...folder,
    async list(name) {
      const entries = [...(await folder.list(name))];
      if (world.fault === 'repeat')
        return new Map([...entries, ...entries.map(([file, size]) => [`again-${world.time}-${file}`, size])]);
      return new Map(world.fault === 'reorder' ? entries.reverse() : entries);
    },
    read: async (path) =>
      world.fault === 'partial' && world.time++ % 2
        ? new TextEncoder().encode('{"format":1,"rec')
        : folder.read(path.replace(/again-\d+-/, '')),
    async write(path, text) {
      if (world.fault !== 'cutBeforeWrite') await folder.write(path, text);
      if (world.fault.startsWith('cut')) throw new Error('cut');
    },
  };
}

it('converges on three devices with clocks a day apart, through faults and compactions, and loses no highlight, note or shelving', async () => {
  let compactions = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 150, maxLength: 220 }), async (steps) => {
    const [remote, world] = [new Map(), { time: 20_000 * DAY, fault: 'none' }];
    const transport = (local) =>
      logTransport('folder', unreliable(memoryFolder(remote, local), world), () => String(world.time++));
    const devices = await Promise.all(
      [-1, 0, 1].map((days, index) => openDevice(`d${index}`, transport, () => world.time++ + days * DAY)),
    );
    const expected = {
      highlights: new Map([['h0', new Set()]]),
      deleted: new Set(),
      noted: new Set(),
      shelved: new Set(),
    };
    await devices[0].write((writer) => addHighlight(writer, 'h0', 'book', passage('Words'), 'yellow', 0));
    for (const device of devices) await device.sync();

    for (const [index, { device: number, action, pick, syncs, fault }] of steps.entries()) {
      const device = devices[number];
      const id = [...expected.highlights.keys()][pick % Math.min(3, expected.highlights.size)];
      const known = await getHighlight(device.store.db, id);
      const token = `t${index}`;
      // Only text that its writer has seen and removed may be gone in the end.
      const discardSeen = () =>
        known.note.split('\n\n').forEach((seen) => expected.highlights.get(id).delete(seen));
      if (action === 'deleteBook') {
        await device.write(async (writer) => {
          if (!(await writer.get('book', 'other'))) await putBook(writer, 'other');
          else if (pick % 2) await deleteBook(writer, 'other');
          else await addHighlight(writer, token, 'other', passage(token), 'yellow', index);
        });
      } else if (action === 'highlight') {
        await device.write((writer) => addHighlight(writer, token, 'book', passage(token), 'yellow', index));
        expected.highlights.set(token, new Set());
      } else if (action === 'shelve') {
        await device.write((writer) =>
          putBook(writer, token).then(() => setShelved(writer, 'shelf', [token], true)),
        );
        expected.shelved.add(token);
      } else if (action === 'read') {
        await device.write((writer) =>
          putPosition(writer, 'book', { locator: token, page: index, updatedAt: index }),
        );
      } else if (known && action === 'delete' && id !== 'h0') {
        await device.write((writer) => writer.remove('highlight', id));
        discardSeen();
        expected.deleted.add(id);
      } else if (known) {
        if (action === 'rewrite') discardSeen();
        await device.write((writer) =>
          setNote(writer, id, action === 'rewrite' ? token : `${known.note}\n\n${token}`, known.note),
        );
        expected.highlights.get(id).add(token);
        expected.noted.add(id);
      }
      if (!syncs) continue;
      world.fault = fault;
      const before = [...remote.keys()];
      await device.sync().catch((error) => expect(error.message).toBe('cut'));
      if (before.filter((path) => !remote.has(path)).length > 5) compactions++;
    }

    world.fault = 'none';
    for (let round = 0; round < 4; round++) for (const device of devices) await device.sync();
    const [first, ...others] = await Promise.all(devices.map(({ store }) => recordsOf(store)));
    for (const other of others) expect(other).toEqual(first);

    const { db } = devices[0].store;
    const marks = await db
      .selectFrom('highlight')
      .select('id')
      .where('bookId', '=', 'other')
      .where('deleted', '=', 0)
      .execute();
    if (marks.length > 0) expect(await getBook(db, 'other')).not.toBeNull();
    for (const [id, tokens] of expected.highlights) {
      const highlight = await getHighlight(db, id);
      if (expected.deleted.has(id) && !expected.noted.has(id)) expect(highlight).toBeNull();
      else if (!expected.deleted.has(id) || tokens.size > 0)
        expect(highlight.note.split('\n\n')).toEqual(expect.arrayContaining([...tokens]));
    }
    expect(new Set((await getShelfBooks(db, 'shelf', -1)).map(({ id }) => id))).toEqual(expected.shelved);
  });
  // Shrinking a run of this length would take many minutes.
  await fc.assert(property, { seed: 7, numRuns: 10, endOnFailure: true });
  expect(compactions).toBeGreaterThan(10);
});
