import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { addHighlight } from '@/data/highlights/highlights';
import { createStore } from '@/data/store';
import { salvageRecords } from '@/data/sync/salvage';
import { DAY_MS, HOUR_MS } from '@/domain/duration';
import { isDamage } from '@/platform/database/types';
import { nodeConnection } from '@testing/sqlite';
import { openTestStore, putBook } from '@testing/store';
import { mergeCopy, renewCopy } from './device-copy';
import { memoryFiles, passage, recordsOf } from './testing/stand-ins';

const HIGHLIGHTS = 2100;
let folder, path, files, records, savedClock;

const open = (onDamage = () => {}) =>
  createStore(nodeConnection(path), 'device', undefined, {
    savedClock,
    onSaved: (clock) => (savedClock = clock),
    onDamage,
  });
const spoil = (change) => writeFileSync(path, change(readFileSync(path)));
const zeroPageOf = (text) => (bytes) => {
  const start = bytes.indexOf(text) & ~4095;
  return bytes.fill(0, start, start + 4096);
};

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'damage-'));
  [path, files, savedClock] = [join(folder, 'library.db'), memoryFiles(), null];
  const store = open();
  await store.write(async (writer) => {
    await putBook(writer, 'book');
    for (let page = 0; page < HIGHLIGHTS; page++)
      await addHighlight(writer, `h${page}`, 'book', { ...passage(`Words ${page}.`), page }, 'yellow', 1);
  });
  await renewCopy(store, files, 0, true);
  records = await recordsOf(store);
  await store.close();
});
afterEach(() => rmSync(folder, { recursive: true }));

it('renews the copy of a large library once a day, and keeps the last one if that fails', async () => {
  const store = open();
  await store.write((writer) => putBook(writer, 'new'));
  await renewCopy(store, files, 23 * HOUR_MS, true);
  const write = (name, bytes) =>
    name.endsWith('-2.json') ? Promise.reject(new Error('ENOSPC')) : files.write(name, bytes);
  await expect(renewCopy(store, { ...files, write }, DAY_MS, false)).rejects.toThrow('ENOSPC');
  const rebuilt = await openTestStore();
  expect([await mergeCopy(rebuilt, files), await recordsOf(rebuilt)]).toEqual([0, records]);

  await renewCopy(store, files, DAY_MS, false);
  expect([await mergeCopy(rebuilt, files), await recordsOf(rebuilt)]).toEqual([
    DAY_MS,
    await recordsOf(store),
  ]);
});

it('refuses a database that is spoiled, cut short, emptied or set back to an earlier state', async () => {
  const earlier = readFileSync(path);
  const store = open();
  await store.write((writer) => putBook(writer, 'new'));
  await store.close();
  const sound = readFileSync(path);
  const spoiled = [
    Buffer.from(sound).fill(0, 0, 4096),
    sound.subarray(0, sound.length / 2),
    Buffer.alloc(0),
    earlier,
  ];
  for (const bytes of spoiled) {
    writeFileSync(path, bytes);
    await expect(open().ready).rejects.toSatisfy(isDamage);
    expect(readFileSync(path).equals(bytes)).toBe(true);
  }
});

it('finds a spoiled page before it would copy, and salvages the rows around it', async () => {
  spoil(zeroPageOf('Words 1000.'));
  const [onDamage, copy] = [vi.fn(), new Map(files.stored)];
  const store = open(onDamage);
  await renewCopy(store, files, DAY_MS, false).catch((error) => expect(error).toSatisfy(isDamage));
  await store.close();
  expect(onDamage).toHaveBeenCalledOnce();
  expect(files.stored).toEqual(copy);

  const salvaged = [];
  await salvageRecords(nodeConnection(path), async (page) => void salvaged.push(...page));
  expect(salvaged.length).toBeGreaterThan(records.length - 40);
  expect(salvaged.length).toBeLessThan(records.length);
});
