/** From positioned text to blocks. It is pure, and looks no further than the pages that it is given. */
import { draftOfPicture, findBlocks, floats, joinColumns, type Draft } from './blocks';
import { around, gapAcross, isNear, liesIn, type Box } from './box';
import { findColumns, isPhrase } from './columns';
import { Composer } from './compose';
import { findPictures, type Picture } from './displays';
import { findFigures } from './figures';
import { findFurniture, isStamp, withoutOrnaments } from './furniture';
import type { Dictionary } from './hyphens';
import { findLines, type Line } from './lines';
import { splitMargins } from './margins';
import { findMarks, splitNotes } from './notes';
import { measureOf } from './paragraphs';
import { RIGHT_TO_LEFT } from './scripts';
import { settingOf } from './setting';
import type { Survey } from './survey';
import { shareOf } from './tally';
import { UNKNOWN, type PageText, type Setting } from './types';

/** How many pages on either side the analysis wants to see. Running heads alternate, so it takes two. */
export const NEIGHBOUR_PAGES = 2;
const MAX_UNKNOWN_SHARE = 0.15;
/** More than this is a map or a poster, whose words have no order. */
const MAX_PHRASES = 2500;

interface Arranged {
  main: Draft[];
  notes: { label: string; drafts: Draft[] }[];
  columns: Box[];
}

function isUnderstood({ phrases, strays }: Survey): boolean {
  const glyphs = phrases.flatMap((phrase) => phrase.glyphs);
  const astray = strays.reduce((sum, { line }) => sum + line.glyphs.length, 0);
  return (
    phrases.length <= MAX_PHRASES &&
    astray < 0.6 * glyphs.length + 1 &&
    shareOf(glyphs, ({ text }) => text === UNKNOWN) < MAX_UNKNOWN_SHARE
  );
}

const asWholePage = ({ page, lines, strays }: Survey): Arranged => ({
  main: [draftOfPicture({ ...page, kind: 'figure', lines: [...lines, ...strays.map(({ line }) => line)] })],
  notes: [],
  columns: [],
});

/** A tagged PDF says in which order its blocks are read. */
function inTaggedOrder(columns: Draft[][]): Draft[][] {
  const drafts = columns.flat();
  if (
    shareOf(
      drafts.filter((draft) => !floats(draft)),
      ({ tag }) => tag,
    ) < 0.9
  )
    return columns;
  let order = -1;
  const ranked = drafts.map((draft) => ({ draft, order: (order = draft.tag?.order ?? order) }));
  const sorted = [...ranked].sort((a, b) => a.order - b.order);
  return sorted.every((each, index) => each === ranked[index]) ? columns : sorted.map(({ draft }) => [draft]);
}

function arrange(page: Survey, others: Survey[], setting: Setting, rightToLeft: boolean): Arranged {
  const furniture = findFurniture(page, others, setting);
  const body = page.phrases.filter((phrase) => !furniture.has(phrase));
  const { figures, rest } = findFigures(body, withoutOrnaments(page, others), page.page, setting);
  const columns = findColumns([...rest, ...figures], setting.size, rightToLeft).map(({ pieces, aside }) => ({
    aside,
    box: around(pieces),
    ...splitMargins(pieces.filter(isPhrase), setting),
    figures: pieces.flatMap((piece): Picture[] =>
      isPhrase(piece) ? [] : [{ ...piece, kind: 'figure', lines: findLines(piece.phrases) }],
    ),
  }));
  const allLines = columns.flatMap(({ lines }) => lines);
  const strays = new Set(page.strays.filter((stray) => !isStamp(stray, others)));

  const blocksOf = (lines: Line[], within: Picture[], measured: Line[]) => {
    const { pictures, rest: text } = findPictures(lines, within, page.drawings, setting);
    for (const stray of strays) {
      const picture = pictures.find((each) => isNear(each, stray.box, 2 * setting.size));
      if (!picture) continue;
      Object.assign(picture, around([picture, stray.box])).lines.push(stray.line);
      strays.delete(stray);
    }
    return findBlocks(text, pictures, measureOf(measured, setting, rightToLeft), setting);
  };

  const notes: Arranged['notes'] = [];
  const flows = columns.map(({ lines, margin, figures: within, box, aside }) => {
    const atFoot =
      !aside &&
      !columns.some(
        (other) =>
          other.box.top > box.bottom &&
          gapAcross(other.box, box) < 0 &&
          other.lines.some((line) => line.size >= setting.size),
      );
    const split = atFoot
      ? splitNotes(lines, box, page.drawings, allLines, setting)
      : { main: lines, notes: [] };
    const noteLines = split.notes.flatMap((note) => note.lines);
    const inNotes = new Set<Picture>();
    for (const { label, lines: own } of split.notes) {
      const pictures = within.filter((figure) => liesIn(figure, around(own)));
      pictures.forEach((picture) => inNotes.add(picture));
      notes.push({ label, drafts: blocksOf(own, pictures, [...split.main, ...noteLines]) });
    }
    const drafts = blocksOf(
      split.main,
      within.filter((figure) => !inNotes.has(figure)),
      split.main,
    );
    for (const note of findBlocks(margin, [], measureOf(margin, setting, rightToLeft), setting)) {
      const beside = drafts.findIndex((draft) => draft.box.bottom > note.box.top + setting.size / 2);
      drafts.splice(beside < 0 ? drafts.length : beside, 0, { ...note, kind: 'aside', centred: false });
    }
    return aside ? drafts.map((draft): Draft => (draft.edges ? { ...draft, kind: 'aside' } : draft)) : drafts;
  });
  const asides = [...strays].map(({ line, box }): Draft => ({
    ...draftOfPicture({ ...box, kind: 'figure', lines: [line] }),
    kind: 'aside',
    centred: false,
  }));
  return {
    main: [...joinColumns(inTaggedOrder(flows), setting), ...asides],
    // A note that goes on in the next column is one note.
    notes: notes.reduce<Arranged['notes']>((all, note) => {
      const before = all.at(-1);
      if (before && !note.label) before.drafts = joinColumns([before.drafts, note.drafts], setting);
      return before && !note.label ? all : [...all, note];
    }, []),
    columns: columns.map(({ box }) => box),
  };
}

function edgesOf(drafts: Draft[]): PageText['edges']['main'] {
  const flowing = drafts.filter((draft) => !floats(draft));
  const [first, last] = [flowing[0], flowing.at(-1)];
  if (!first || !last) return null;
  const ofPicture = {
    text: '',
    kind: 'formula',
    size: 0,
    indent: 0,
    room: 0,
    width: 0,
    firstWordWidth: 0,
    justified: false,
    opens: true,
  } as const;
  return { first: first.edges?.first ?? ofPicture, last: last.edges?.last ?? ofPicture };
}

/** `others` are the pages around it, which show what is usual: the size of type, running heads, the spelling of words. */
export function analyse(page: Survey, others: Survey[], dictionary?: Dictionary): PageText {
  const { number, width, height } = page.content;
  const setting = settingOf([page, ...others], dictionary);
  const rightToLeft = shareOf(page.lines, ({ text }) => RIGHT_TO_LEFT.test(text.slice(0, 12))) > 0.5;
  const { main, notes, columns } = isUnderstood(page)
    ? arrange(page, others, setting, rightToLeft)
    : asWholePage(page);

  const flowing = main.flatMap((draft) => (draft.edges ? draft.lines : []));
  const marks = findMarks(
    flowing,
    notes.flatMap(({ label }) => label || []),
  );
  const composer = new Composer(page.content, page.turn, setting, marks);
  for (const draft of main) composer.add(draft, null);
  const mainEnd = composer.text.length;
  for (const { label, drafts } of notes) for (const draft of drafts) composer.add(draft, label);
  const { text, letters, blocks } = composer;
  return {
    number,
    width,
    height,
    text,
    letters,
    blocks,
    mainEnd,
    marks: composer.marks,
    columns: columns.map((box) => composer.sharesOf(box)),
    rightToLeft,
    setting,
    edges: { main: edgesOf(main), notes: edgesOf(notes.flatMap(({ drafts }) => drafts)) },
  };
}
