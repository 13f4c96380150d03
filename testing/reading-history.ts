import { generateNKeysBetween } from 'fractional-indexing';
import { createHash } from 'node:crypto';
import { saveSession } from '@/data/stats/sessions';
import { addDays, dateOn, dayOf } from '@/domain/calendar';
import { addTime } from '@/domain/slices';
import { putBook, putPosition } from './store';
import { startTally } from './tally';

const MINUTE = 60_000;
const WORDS =
  `amber autumn bridge candle castle clock cloud copper crossing dawn distant evening feather field garden glass
  harbour hollow island journey lantern letter map meadow mirror morning mountain night north orchard paper quiet rain river
  road salt season shadow silver small snow song stone summer thread tide tower valley voyage window winter`.split(
    /\s+/,
  );

/** The same numbers from 0 to 1 for the same seed. */
export function randomFrom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export const generatedBookId = (index) => createHash('sha256').update(`book ${index}`).digest('hex');

/** Writes a library as years of use would leave it: books, shelves, highlights, and most days read up to `today`. */
export async function writeHistory(
  writer,
  { books, highlights = 0, days, labelIds = ['yellow'], today = dayOf(Date.now()) },
) {
  const random = randomFrom(20_270_106);
  const upTo = (count) => Math.floor(random() * count);
  const words = (count) => Array.from({ length: count }, () => WORDS[upTo(WORDS.length)]).join(' ');
  const named = (count) => words(count).replace(/\b./g, (letter) => letter.toUpperCase());
  const dayAt = (share) => addDays(today, -Math.floor((1 - share) * days));
  const sortKeys = generateNKeysBetween(null, null, books);

  for (const [index, name] of ['Summer', 'Book club', 'Essays'].entries()) {
    await writer.put('shelf', `shelf-${index}`, { name, sortKey: `a${index}` });
  }
  for (let index = 0; index < books; index++) {
    const id = generatedBookId(index);
    const day = dayAt((index + 1) / books);
    const time = dateOn(day, 0).getTime() + index;
    const status = index === books - 1 ? 'reading' : ['finished', 'want', 'reading', 'none'][index % 4];
    const openedAt = status === 'reading' || status === 'finished' ? time : null;
    const finishedAt = status === 'finished' ? time : null;
    const facts = { title: `The ${named(1 + upTo(3))}`, author: named(2), totalPages: 320, mainEndPage: 320 };
    await putBook(writer, id, { ...facts, wanted: status === 'want', addedAt: time, openedAt, finishedAt });
    if (openedAt) {
      await putPosition(writer, id, {
        page: 1 + upTo(319),
        chapter: 'Chapter 3',
        lastLines: `${words(12)}.`,
        updatedAt: time,
      });
    }
    const shelfId = `shelf-${index % 3}`;
    if (index % 5 === 0)
      await writer.put('shelfBook', `${shelfId}:${id}`, { shelfId, bookId: id, sortKey: sortKeys[index] });
  }

  for (let index = 0; index < highlights; index++) {
    const bookId = generatedBookId(Math.floor((index / highlights) * books));
    const page = 1 + upTo(319);
    await writer.put('highlight', `highlight-${index}`, {
      bookId,
      editionId: bookId,
      locator: 'epubcfi(/6/2!/4/2,/1:0,/1:9)',
      page,
      pagesBefore: page - 1,
      chapter: 'Chapter 3',
      text: `${words(8 + upTo(20))} w${upTo(20_000)}.`,
      before: '',
      after: '',
      labelId: labelIds[index % labelIds.length],
      note: index % 4 === 0 ? words(6) : '',
      noteReplaces: [],
      createdAt: dateOn(dayAt(index / highlights)).getTime() + index,
    });
  }

  for (let back = days - 1; back >= 0; back--) {
    if (back > 8 && random() < 0.2) continue;
    const book = { id: generatedBookId(Math.floor((1 - (back + 1) / days) * books)), layout: 'flowing' };
    for (const hour of [8, 19 + upTo(4)].slice(upTo(2))) {
      const start = dateOn(addDays(today, -back), hour, upTo(40)).getTime();
      const tally = startTally({ page: 1, lastPage: 1 }, start);
      const pages = 3 + upTo(22);
      for (let page = 2; page <= pages; page++)
        tally.advance({ page, lastPage: page }, start + page * 1.2 * MINUTE);
      await saveSession(writer, `session-${back}-${hour}`, book, tally.session);
      const end = start + 20 * MINUTE;
      if (pages > 15)
        await writer.put('focusSession', `focus-${back}-${hour}`, {
          bookId: book.id,
          start,
          end,
          plannedMinutes: 20,
          slices: addTime([], start, end),
        });
    }
  }
}
