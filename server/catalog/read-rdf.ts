import { Parser } from 'htmlparser2';
import type { Author } from '@/domain/catalog/entry';

/** What is used of a record of Project Gutenberg's feed. */
export interface RdfRecord {
  id: number;
  title: string;
  authors: Author[];
  languages: string[];
  downloads: number;
  subjects: string[];
  bookshelves: string[];
  summary: string;
  /** Flesch's score, from 0 for the hardest to 100. */
  readingEase: number;
  files: { url: string; type: string; bytes: number }[];
}

/** The Library of Congress's classes, such as "PR" or "E151", stand among the subjects. */
const CLASS_CODE = /^[A-Z]{1,3}[\d.]*$/;

/** Null unless it is a public-domain text that has an EPUB. */
export function readRdf(xml: string): RdfRecord | null {
  const record: RdfRecord = {
    id: NaN,
    title: '',
    authors: [],
    languages: [],
    downloads: 0,
    subjects: [],
    bookshelves: [],
    summary: '',
    readingEase: 0,
    files: [],
  };
  const open: string[] = [];
  let [text, type, rights] = ['', '', ''];
  let author: Author = { name: '' };
  let file = { url: '', type: '', bytes: 0 };

  /** By the record's field, and the element inside it that holds the value. */
  const readers: Record<string, (value: string) => unknown> = {
    'title title': (value) => (record.title = value.replace(/[\s,;]*:?\s*(\$[a-z]|[\r\n])\s*/g, ': ')),
    'rights rights': (value) => (rights = value),
    'type value': (value) => (type = value),
    'downloads downloads': (value) => (record.downloads = Number(value) || 0),
    'language value': (value) => record.languages.push(value),
    'subject value': (value) => CLASS_CODE.test(value) || record.subjects.push(value),
    'bookshelf value': (value) => record.bookshelves.push(value),
    'marc520 marc520': (value) => (record.summary = value),
    'marc908 marc908': (value) => (record.readingEase = Number(/[\d.]+/.exec(value)?.[0]) || 0),
    'creator name': (value) => record.authors.push(Object.assign(author, { name: value })),
    'creator birthdate': (value) => (author.born = Number(value) || undefined),
    'creator deathdate': (value) => (author.died = Number(value) || undefined),
    'creator alias': (value) => (author.aliases ??= []).push(value),
    'hasFormat extent': (value) => (file.bytes = Number(value) || 0),
    'hasFormat value': (value) => (file.type += `${value} `),
  };

  new Parser(
    {
      onopentag(name, { 'rdf:about': about = '' }) {
        if (name === 'pgterms:ebook') record.id = Number(about.replace('ebooks/', ''));
        else if (name === 'pgterms:agent') author = { name: '' };
        else if (name === 'pgterms:file') record.files.push((file = { url: about, type: '', bytes: 0 }));
        open.push(name.slice(name.indexOf(':') + 1));
        text = '';
      },
      ontext: (piece) => void (text += piece),
      // The value is a copy, since a slice would keep its whole record in memory.
      onclosetag: () => void readers[`${open[2]} ${open.pop()}`]?.(Buffer.from(text.trim()).toString()),
    },
    { xmlMode: true },
  ).end(xml);

  const hasEpub = record.files.some((one) => one.type.startsWith('application/epub'));
  const wanted =
    Number.isInteger(record.id) && type === 'Text' && rights.startsWith('Public domain') && hasEpub;
  return wanted ? record : null;
}
