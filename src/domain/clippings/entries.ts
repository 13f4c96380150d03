/**
 * Reads the entries of a Kindle's "My Clippings.txt". Each has a line with title and author, a line in the device's
 * language that says what it is, where and when, and then its text. A line of equals signs ends it.
 */
import { fold } from '../fold';

export interface Span {
  start: number;
  end: number;
}

export interface Entry {
  /** Title and author, as the Kindle has them. */
  heading: string;
  kind: 'highlight' | 'note' | 'bookmark';
  /** In the Kindle's locations. A PDF has only pages. */
  location: Span | null;
  page: string | null;
  time: number | null;
  text: string;
  /** The publisher's limit on clipping has taken all or the end of its text. */
  limited: boolean;
}

const SEPARATOR = /^[^\S\n]*={10}[^\S\n]*$/m;
const LIMIT_NOTICE = /\s*<(?=[^<>]{12})[^<>]*(?:l[ií]mit|erreicht|grenze|maximal|massimo|上限)[^<>]*>$/i;

// These are matched against folded text.
const KINDS: [Entry['kind'], RegExp][] = [
  ['bookmark', /bookmark|lesezeichen|signet|marcador|segnalibro|bladwijzer|ブックマーク|书签/],
  ['note', /\b(not[ea]|notiz|notitie)\b|メモ|笔记/],
  [
    'highlight',
    /highlight|clip|markierung|ausschnitt|surlignement|subrayado|evidenziazione|destaque|markering|ハイライト|标注/,
  ],
];
const LOCATION =
  /(?:\b(?:locations?|loc\.|position|pos\.|emplacement|posicion|posizione|posicao|locatie)|位置(?:no\.)?)\s*#?(\d+)(?:\s*[-–]\s*(\d+))?/;
const PAGE = /\b(?:page|seite|pagina)\s+(\d+|[ivxlcdm]+)\b|(\d+)\s*(?:ページ|页)/;
const MONTHS = [
  'jan|enero|gennaio',
  'feb|fev',
  'mar\\b|march|marz|mars|marco|maart',
  'apr|avr|abr',
  'may|mai|maggio|mei',
  'jun|juin|giugno',
  'jul|juil|luglio',
  'aug|aout|agosto',
  'sep|sett?embr',
  'oct|okt|ottobre|outubro',
  'nov',
  'de[cz]|dic',
].map((names) => new RegExp(`\\b(${names})`));

/** Early Kindles shorten the end of a range: "101-2" runs to 102. */
function locationIn(line: string): Span | null {
  const [, start, end = start] = LOCATION.exec(line.replace(/(\d)[,.](\d{3})\b/g, '$1$2')) ?? [];
  if (!start || !end) return null;
  return { start: Number(start), end: Number(start.slice(0, Math.max(0, start.length - end.length)) + end) };
}

/** The Kindle's local time is taken for this device's. Null where the date can't be read. */
function timeIn(text: string): number | null {
  const [clock = '', hour = '12', minute = '0', second = '0'] = /(\d\d?):(\d\d)(?::(\d\d))?/.exec(text) ?? [];
  const date = text.replace(clock, ' ');
  const [, inDigits, dayInDigits] = /年(\d+)月(\d+)日/.exec(date) ?? [];
  const month = inDigits ? Number(inDigits) - 1 : MONTHS.findIndex((name) => name.test(date));
  const [day, year] = [dayInDigits ?? /\b\d\d?\b/.exec(date)?.[0], /\d{4}/.exec(date)?.[0]];
  if (month < 0 || !day || !year) return null;
  const [afternoon, morning] = [/\bpm\b|下午/.test(date), /\bam\s*$|上午/.test(date)];
  const hours = afternoon || morning ? (Number(hour) % 12) + (afternoon ? 12 : 0) : Number(hour);
  return new Date(Number(year), month, Number(day), hours, Number(minute), Number(second)).getTime();
}

function entryFrom(block: string): Entry | null {
  const lines = block.trim().split('\n');
  const isDescription = (line: string, index: number) => index > 0 && /^\s*[-–]\s?\S.*\|/.test(line);
  const at = lines.findIndex(isDescription);
  const parts = fold(lines[at] ?? '').split('|');
  const [added = '', place] = [parts.pop(), parts.join('|')];
  const [kind] = KINDS.find(([, words]) => words.test(place)) ?? [];
  // Whatever stands above the heading is no part of the entry.
  const heading = lines
    .slice(0, at)
    .filter((line) => line.trim() !== '')
    .at(-1);
  if (!kind || !heading) return null;
  const body = lines
    .slice(at + 1)
    .map((line) => line.trim())
    .join('\n')
    .trim();
  const text = kind === 'note' ? body : body.replace(LIMIT_NOTICE, '');
  const [, page, pageBeforeWord] = PAGE.exec(place) ?? [];
  return {
    heading: heading.trim().replace(/\s+/g, ' '),
    kind,
    location: locationIn(place),
    page: page ?? pageBeforeWord ?? null,
    time: timeIn(added),
    text,
    limited: text !== body,
  };
}

/** In the order of the file. Null stands for one that can't be read. */
export function readEntries(file: string): (Entry | null)[] {
  // A Kindle may put a byte order mark before any title.
  const text = file
    .replace(/\ufeff|\0/g, '')
    .replace(/\r*\n|\r/g, '\n')
    .normalize();
  return text
    .split(SEPARATOR)
    .filter((block) => block.trim() !== '')
    .map(entryFrom);
}
