import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { defaultStamp, nextStamp } from './stamp';

it('always moves forward, however the wall clock jumps', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e6, max: 4e12 })), (times) => {
      let latest = defaultStamp('z');
      for (const now of times) {
        const next = nextStamp(latest, now, 'a');
        expect(next > latest).toBe(true);
        latest = next;
      }
    }),
    { seed: 1 },
  );
});

it('carries a full counter into the time', () => {
  expect(nextStamp('000000000005-ffff-a', 1, 'b')).toBe('000000000006-0000-b');
});
