import { expect, it } from 'vitest';
import { closingNotes } from '../unpack/navigation';
import { findMainEnd, measure } from './main-end';
import { readSection } from './read';

const pages = (count) => `<p>${'x'.repeat(1500 * count - 10)}</p>`;
const notes = (count) => `<section epub:type="endnotes">${pages(count)}</section>`;

function mainEnd(...sections) {
  const spine = sections.map((_, index) => ({ path: `${index}`, linear: true }));
  return findMainEnd(
    spine,
    sections.map((markup) => measure(readSection({ path: 'a.xhtml' }, markup))),
    [],
  );
}

it('ends the main text where a licence or back matter begins inside a file', () => {
  expect(mainEnd(`${pages(5)}<section id="pg-footer">${pages(9)}</section>`)).toBe(5);
  expect(mainEnd(`${pages(5)}<p>*** END OF THIS PROJECT GUTENBERG EBOOK</p>${pages(9)}`)).toBe(5);
  expect(mainEnd(pages(2), `${pages(3)}<div epub:type="backmatter">${pages(2)}</div>`)).toBe(5);
});

it('ends it before the closing notes, and not before those of an earlier chapter', () => {
  expect(mainEnd(pages(4) + notes(1), pages(2) + notes(2), notes(9))).toBe(7);
  expect(mainEnd(pages(4) + notes(1) + pages(2))).toBe(7);
});

it('finds closing notes by their title in the contents', () => {
  const entries = (...titles) => titles.map((title) => ({ title, depth: 0, link: title }));
  expect(closingNotes(entries('One', 'Notes', 'Two', 'FOOTNOTES:', 'Index'))).toEqual(['FOOTNOTES:']);
  expect(closingNotes(entries('One', 'Notes from Underground'))).toEqual([]);
});
