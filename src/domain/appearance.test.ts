import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { expect, it } from 'vitest';
import { CONTRAST, pageColours, THEMES } from './appearance';

extend([a11y]);

it.each(THEMES)('keeps 4.5:1 in %s at the lowest contrast setting', (theme) => {
  const { background, ...inks } = pageColours(theme, CONTRAST.min);
  for (const ink of Object.values(inks)) expect(colord(ink).contrast(background)).toBeGreaterThanOrEqual(4.5);
  expect(inks.text).not.toBe(pageColours(theme).text);
});
