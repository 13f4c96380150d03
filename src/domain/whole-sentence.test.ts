import { expect, it } from 'vitest';
import { firstWholeSentence } from './whole-sentence';

const NEXT = 'The lamp was lit and the kettle was on.';
const pick = (before, ...texts) =>
  firstWholeSentence(
    before,
    texts.map((text) => ({ text })),
  )?.text;

it.each([
  ['and so she wrote to ', 'Marta that the boat would be late again.'],
  ['a letter from Mr. ', 'Lane lay unopened on the kitchen table.'],
  ['Am Abend stand die ', 'Lampe noch immer auf dem kleinen Tisch.'],
  ['საღამოს ნავი ', 'ისევ გვიან დაბრუნდა პატარა ნავსადგურში.'],
  ['', 'I had never seen the harbour so empty.'],
])('passes over the tail that follows “%s”', (before, tail) => {
  expect(pick(before, tail, NEXT)).toBe(NEXT);
});

it('takes the screen’s first sentence when the one before it has ended', () => {
  expect(pick('“It is late.” ', NEXT, 'Nobody came to the door that evening.')).toBe(NEXT);
});

it('takes a short sentence rather than a heading or a tail, and else none', () => {
  expect(
    pick('it ended. ', 'The Harbour in the Depth of Winter', 'said she to her brother at last.', 'No.'),
  ).toBe('No.');
  expect(pick('and then ', 'Marta went on and on until the chapter ended.')).toBeUndefined();
});
