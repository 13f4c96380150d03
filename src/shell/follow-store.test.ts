import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';
import { followStore } from './follow-store';

it('shows a single change at once, and a run of changes now and then, up to its last', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const [client, shown] = [new QueryClient(), []];
  let [writes, tell] = [0, undefined];
  followStore({ subscribe: (listener) => (tell = listener) }, client);
  const queryFn = async () => shown.push(writes);
  onTestFinished(
    new QueryObserver(client, { queryKey: ['books'], queryFn, meta: { tables: ['book'] } }).subscribe(
      () => {},
    ),
  );
  async function write(thenMs) {
    writes++;
    tell({ tables: new Set(['book']) });
    await vi.advanceTimersByTimeAsync(thenMs);
  }

  await vi.advanceTimersByTimeAsync(1000);
  await write(5);
  expect(shown).toEqual([0, 1]);
  while (writes < 200) await write(40);
  await vi.advanceTimersByTimeAsync(1000);
  expect(shown.length).toBeLessThan(30);
  expect(shown.at(-1)).toBe(200);
});
