import { parseXml } from '@rgrove/parse-xml';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { readSection } from './read';

const XHTML = 'xmlns="http://www.w3.org/1999/xhtml"';
const read = (source) => readSection({ path: 'text/a.xhtml', fixed: false }, source);
const page = (body, prolog = '') =>
  `${prolog}<html ${XHTML}><head><title>No</title></head><body>${body}</body></html>`;
const shown = (source) =>
  read(source)
    .markup()
    .map((part) => part.replace(/^<body.*?>|<\/body>$/g, ''));

it('counts a run of white space or a gap between blocks as one character, and nothing that is unseen', () => {
  const body =
    '<p> a \n b</p><p>&nbsp;</p><p hidden="">no</p><p>c<rt>no</rt><select><option>no</option></select></p>';
  expect(read(page(body)).characters).toBe(5);
  expect(read(`<p>${body}`).characters).toBe(5);
});

it('begins as many pages as the length at import gives', () => {
  const starts = (length) => read(page(`<p>${'x'.repeat(length)}</p>`)).section.pageStarts;
  expect([0, 1500, 1501, 3001].map(starts)).toEqual([[0], [0], [0, 1500], [0, 1500, 3000]]);
});

it('keeps the tree of well-formed XHTML, and gives anything else the tree of HTML', () => {
  const table = '<table><tr><td>a</td></tr></table>';
  expect(shown(page(table))).toEqual([table]);
  expect(shown(page(`${table}&`))).toEqual(['<table><tbody><tr><td>a</td></tr></tbody></table>&amp;']);
});

it('reads entities of HTML and of the file, and carriage returns as a frame will', () => {
  const source = page('<p>&eacute;&own;&#13;\nb</p>', '<!DOCTYPE html [<!ENTITY own "&#8212;">]>');
  expect(read(source).text).toBe('é—\nb');
});

it('disarms what could run or load, under any prefix', () => {
  const body = `<h:script xmlns:h="http://www.w3.org/1999/xhtml">run()</h:script><a onclick="run()" href="javascript:run()">a</a>
    <svg xmlns="http://www.w3.org/2000/svg" xmlns:l="http://www.w3.org/1999/xlink"><image l:href="https://example.org/a.png"/></svg><img src="../b.png"/>`;
  expect(shown(page(body.replace(/\n */, '')))).toEqual([
    '<span hidden=""></span><a data-book-link="javascript:run()" href="#">a</a><svg xmlns="http://www.w3.org/2000/svg"><image></image></svg><img data-book-file="b.png"></img>',
  ]);
});

it('keeps the words, in order, of elements that are never closed', () => {
  const words = Array.from({ length: 6000 }, (_, index) => `w${index}`);
  expect(read(words.map((word) => `<span>${word} `).join('')).text.trim()).toBe(words.join(' '));
});

it('writes well-formed markup for any soup of tags', () => {
  const piece = fc.constantFrom(
    ...'<p> </p> <a/> <o:p> <svg> <math> <table> <td> <frameset> <br> <!-- --> <![CDATA[ ]]> &#1; &#13; & < " x é'.split(
      ' ',
    ),
    '<b a="1" A="2" 1="3" x:y="4" xmlns:q="5" epub:type="6" xml:lang="&#2;">',
    '<use xlink:href="#a" q:src="#b">',
  );
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
      for (const part of read(page(pieces.join(''))).markup()) {
        expect(parseXml(part).root.name).toBe('body');
        expect(part).not.toMatch(/ [qx]:\w+=/);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
