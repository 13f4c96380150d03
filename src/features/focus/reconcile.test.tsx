import * as fc from 'fast-check';
import { putPosition } from '@testing/store';
import { Platform } from 'react-native';
import { openPhoneStore } from '@testing/phone/app';
import { addBookToPhone, BOOK } from '@testing/phone/book';
import { resetDevice } from '@testing/phone/device';
import { resetFiles } from '@testing/phone/files';
import { passTime, setClock, system } from '@testing/phone/system';
import { endFocus, getFocusState, startFocus } from '@/data/focus/state';
import { DAY_MS, MINUTE_MS } from '@/domain/duration';
import { isOver } from '@/domain/focus';
import { reconcileFocus } from './reconcile';

const START = new Date(2027, 2, 9, 23, 40).getTime();
const ios = Platform.OS === 'ios';
const shown = () => system.activities.length + system.ongoing.size;
const minutes = (min, max) => fc.integer({ min, max }).map((count) => count * MINUTE_MS);

/** `dies` kills the app between the write and its reconciling. A launch or a return reconciles. */
const step = fc.oneof(
  fc.record({
    do: fc.constant('start'),
    plannedMinutes: fc.constantFrom(1, 3, 10, 60, null),
    deep: fc.boolean(),
    dies: fc.boolean(),
  }),
  fc.record({ do: fc.constant('stop'), dies: fc.boolean() }),
  fc.record({ do: fc.constant('relaunch') }),
  fc.record({ do: fc.constant('beDead'), ms: fc.oneof(minutes(0, 15), minutes(0, 600)) }),
  fc.record({ do: fc.constant('setClock'), ms: fc.oneof(minutes(-30, 30), minutes(-3000, 3000)) }),
);

function freshPhone(fields) {
  resetDevice();
  resetFiles();
  setClock(START);
  Object.assign(system, {
    notificationAccess: 'granted',
    screenTimeAccess: 2,
    selections: { 'deep-focus': ['Feed'] },
  });
  return addBookToPhone(fields);
}
afterEach(() => jest.restoreAllMocks());

it('never leaves a block or an alert behind, nor an activity after the next launch, and records each Focus once', async () => {
  const failures = jest.spyOn(console, 'error');
  let ids = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
      let store = await freshPhone();
      let started = 0;
      let blockEnds = 0;

      async function reconcile() {
        await reconcileFocus(store);
        passTime(0);
        const state = await getFocusState(store.db);
        const running = state.status === 'running';
        expect(system.blocked).toEqual(ios && running && state.deep ? ['Feed'] : []);
        expect([...system.pending.values()].map(({ trigger }) => trigger.date)).toEqual(
          running ? [state.endsAt] : [],
        );
        expect(shown()).toBe(running ? 1 : 0);
        blockEnds = running ? state.endsAt : 0;
      }

      for (const next of steps) {
        if (next.do === 'start') {
          const before = await getFocusState(store.db);
          if (before.status !== 'running' || isOver(before, Date.now())) started++;
          await store.write((writer) =>
            startFocus(writer, { ...next, id: `focus-${++ids}-`, bookId: BOOK.id }, Date.now()),
          );
        }
        if (next.do === 'stop') await store.write((writer) => endFocus(writer, Date.now()));
        if (next.do === 'relaunch') store = await openPhoneStore();
        if (next.do === 'beDead') passTime(next.ms);
        if (next.do === 'setClock') setClock(Date.now() + next.ms);
        if (next.do === 'relaunch' || next.dies === false) await reconcile();
        if (Date.now() >= blockEnds) expect(system.blocked).toEqual([]);
      }

      passTime(40 * DAY_MS);
      expect([system.blocked.length, system.pending.size]).toEqual([0, 0]);
      await reconcile();
      expect([shown(), system.monitors.size, system.actions.size]).toEqual([0, 0, 0]);
      expect(await store.db.selectFrom('focusSession').select('id').execute()).toHaveLength(started);
    }),
    { seed: 6, numRuns: 150 },
  );
  expect(failures).not.toHaveBeenCalled();
});

it('fits the longest title and last lines into a Live Activity', async () => {
  const store = await freshPhone({ title: 'წიგნი'.repeat(400) });
  await store.write(async (writer) => {
    await putPosition(writer, BOOK.id, {
      locator: '',
      page: 1,
      chapter: '',
      lastLines: '𠮷'.repeat(280),
      updatedAt: 0,
    });
    await startFocus(writer, { id: 'long', bookId: BOOK.id, plannedMinutes: 10, deep: false }, START);
  });
  await reconcileFocus(store);
  expect(shown()).toBe(1);
});
