import { colord } from 'colord';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { tintOf } from './tint';

it('keeps 4.5:1 on a card of any cover colour', () => {
  const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colours, (colour) => {
      const { ground, ink, quiet } = tintOf(colour);
      expect(Math.min(colord(ink).contrast(ground), colord(quiet).contrast(ground))).toBeGreaterThanOrEqual(
        4.5,
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});
