import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { expect, it } from 'vitest';
import { PALETTES } from './tokens';

extend([a11y]);

it.each(Object.entries(PALETTES))('keeps 4.5:1 for every ink on every ground in %s', (_, palette) => {
  const pairs = ['ink', 'quiet', 'accent', 'danger'].flatMap((ink) =>
    ['paper', 'raised', 'sunken', 'accentWash'].map((ground) => [ink, ground]),
  );
  const weak = [...pairs, ['onAccent', 'accent']].filter(
    ([a, b]) => colord(palette[a]).contrast(palette[b]) < 4.5,
  );
  expect(weak).toEqual([]);
});
