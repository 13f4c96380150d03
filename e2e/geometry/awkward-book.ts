import { makeEpub, prose, xhtml } from '@testing/make-epub';
import { makePicture } from '@testing/make-picture';

const times = (count, write) => Array.from({ length: count }, (_, index) => write(index)).join('');
const WORDS = 'Several harbour masters wrote down what the tide brought in';
const row = (index) => `<tr>${times(9, (column) => `<td>Northwick ${1250000 + index + column}</td>`)}</tr>`;

/** Each is a chapter, with the CSS that would lose or overprint its words on a page. */
const CHAPTERS = {
  coordinates: [
    'div { position: relative; width: 660px; height: 980px } p { position: absolute; top: 40px; left: 420px }',
    `<div>${prose('Placed', 2)}</div><div style="height: 20px; overflow: hidden">${WORDS} ${WORDS}</div><p>After</p>`,
  ],
  boxes: [
    `.one { display: inline-block; max-height: 5em; overflow: auto } .wide { width: 900px; min-width: 800px; max-width: 1000px; padding: 1em }
     .row { display: flex } .row p { flex: none; width: 20em } .columns { column-count: 3 }`,
    `<div class="one">${prose('Inline', 4)}</div><aside class="wide">${WORDS}</aside><div class="row"><p>${WORDS}</p><p>${WORDS}</p></div><div class="columns">${WORDS} ${WORDS}</div>`,
  ],
  lines: [
    `.tight { font: 12pt/8pt serif } .out { margin-left: -9em } .hang { text-indent: -12em } .in { margin: 0 14em } .up { margin-top: -3em }
     h1 { font-size: 500%; line-height: 12px } .moved { position: relative; left: 400px }`,
    `<h1>Incomprehensible Circumstances</h1><p style="white-space: nowrap">${WORDS} ${WORDS}</p><pre>${WORDS} ${WORDS}</pre>
     ${['tight', 'out', 'hang', 'in', 'up', 'moved'].map((name) => `<div class="${name}">${WORDS} ${WORDS}</div>`).join('')}
     <p style="transform: rotate(90deg)">${WORDS}</p><address style="line-height: 0.5">${WORDS} ${WORDS}</address>
     <p>${WORDS.replaceAll(' ', '&#160;')}</p>${`<ul><li>${WORDS}`.repeat(8)}${'</li></ul>'.repeat(8)}
     <div style="writing-mode: vertical-rl">${WORDS} ${WORDS} ${WORDS}</div><p>https://example.org/${'averylongaddress'.repeat(6)}</p>`,
  ],
  table: ['td { white-space: nowrap; width: 200px }', `<table>${times(8, row)}</table>`],
  blanks: [
    'h2, hr, .empty { page-break-before: always } .tall { height: 300vh }',
    `<div class="empty"/><hr/><h2>Late</h2><div class="tall"/>${'<br/>'.repeat(70)}<p>Words</p><p class="empty">&#160;</p>`,
  ],
  empty: ['', '<div/>'],
  pictures: [
    'img { width: 100%; height: 100vh } .float { float: left; width: 90%; height: auto }',
    `<img src="disc.png" alt="disc"/><p style="text-indent: 3em"><img src="disc.png" alt="spaced" style="margin: 3em"/></p><img class="float" src="disc.png" alt="floated"/><p>${WORDS}</p>
     <svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%" viewBox="0 0 200 300" preserveAspectRatio="none"><image href="disc.png" width="200" height="300"/></svg>`,
  ],
};

export const AWKWARD_BOOK = makeEpub({
  title: 'Awkward',
  chapters: Object.entries(CHAPTERS).map(([title, [css, body]]) => ({
    title,
    markup: xhtml(body, `<style>${css}</style>`),
  })),
  files: { 'book/disc.png': makePicture() },
});
