import { expect, it } from 'vitest';
import { CARD_COLOURS, PRESETS, withColour } from './card';
import { colord } from 'colord';

const colours = Object.values(CARD_COLOURS);

it('keeps the colour that was chosen, and the text readable, whatever was there before', () => {
  for (const field of ['fg', 'bg'])
    for (const before of colours)
      for (const chosen of colours) {
        const design = withColour({ fg: before, bg: before }, field, chosen);
        expect(design[field]).toBe(chosen);
        expect(colord(design.fg).contrast(design.bg)).toBeGreaterThanOrEqual(4.5);
      }
});

it('leaves every style as it is', () => {
  for (const preset of Object.values(PRESETS)) expect(withColour(preset, 'bg', preset.bg)).toEqual(preset);
});
