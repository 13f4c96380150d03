/** What a package document says of its book, in the forms of EPUB 3, EPUB 2 and calibre. */
import type { Element, ParentNode } from 'domhandler';
import { Parser } from 'htmlparser2';
import { MAX_DESCRIPTION_CHARS, type BookDetails, type BookFacts } from '@/domain/book';
import { numberInSeries, surnameFirst } from '@/domain/book-names';
import { attribute, named, textOf } from './xml';

const MAX_SUBJECTS = 40;
const BLOCK = /^(p|div|br|li|h[1-6]|blockquote|tr)$/;
/** In these languages a name already begins with the surname. */
const SURNAME_LEADS = /^(zh|ja|ko|hu|vi)\b/i;

export type Description = BookDetails &
  Pick<BookFacts, 'title' | 'titleDirection' | 'authors' | 'authorDirection'>;

export const asDirection = (value: string): 'ltr' | 'rtl' | null =>
  value === 'ltr' || value === 'rtl' ? value : null;

/** Shops and calibre write a description in HTML. */
function plainText(markup: string): string {
  let text = '';
  let hidden = false;
  const onTag = (opens: boolean) => (name: string) => {
    if (name === 'style' || name === 'script') hidden = opens;
    if (BLOCK.test(name)) text += '\n';
  };
  new Parser({
    onopentagname: onTag(true),
    onclosetag: onTag(false),
    ontext: (piece) => (text += hidden ? '' : piece),
  }).end(markup);
  const paragraphs = text.split('\n').map((paragraph) => paragraph.trim());
  return paragraphs.filter(Boolean).join('\n\n').slice(0, MAX_DESCRIPTION_CHARS);
}

export function describeBook(document: ParentNode): Description {
  const [metadata] = named(document, 'metadata');
  const all = (name: string) => named(metadata, name).filter(textOf);
  const metas = named(metadata, 'meta');
  const calibre = (name: string) =>
    attribute(
      metas.find((meta) => attribute(meta, 'name') === `calibre:${name}`),
      'content',
    );
  const refinement = (element: Element | undefined, property: string) =>
    textOf(
      metas.find(
        (meta) =>
          attribute(meta, 'property') === property &&
          attribute(meta, 'refines').replace(/^#/, '') === (attribute(element, 'id') || null),
      ),
    );
  const fileAs = (element: Element | undefined) =>
    refinement(element, 'file-as') || attribute(element, 'file-as');
  const direction = (element: Element | undefined) =>
    asDirection(attribute(element, 'dir') || attribute(named(document, 'package')[0], 'dir'));

  function series(): Pick<BookDetails, 'series' | 'seriesNumber'> {
    const collections = all('meta').filter(
      (meta) => attribute(meta, 'property') === 'belongs-to-collection' && !attribute(meta, 'refines'),
    );
    // A "set" is a publisher's grouping, such as a list of best books.
    const ofType = (type: string) => collections.find((meta) => refinement(meta, 'collection-type') === type);
    const collection = ofType('series') ?? (calibre('series') ? undefined : ofType(''));
    const [name, number] = collection
      ? [textOf(collection), refinement(collection, 'group-position')]
      : [calibre('series'), calibre('series_index')];
    return { series: name, seriesNumber: name ? numberInSeries(number) : null };
  }

  /** Many tools fill a sort name with the name itself, or with "Unknown". */
  function authorSort(creator: Element | undefined): string {
    const [name, stated] = [textOf(creator), fileAs(creator)];
    if (stated && stated !== name && !/^(unknown|unbekannt)$/i.test(stated)) return stated;
    return SURNAME_LEADS.test(textOf(all('language')[0])) ? name : surnameFirst(name);
  }

  const [title] = all('title');
  const creators = all('creator');
  const titleSort = fileAs(title) || calibre('title_sort');
  return {
    title: textOf(title),
    titleDirection: direction(title),
    titleSort: titleSort === textOf(title) ? '' : titleSort,
    authors: creators.map(textOf),
    authorDirection: direction(creators[0]),
    authorSort: authorSort(creators[0]),
    ...series(),
    subjects: [...new Set(all('subject').map((subject) => textOf(subject).replace(/ -- /g, ' – ')))].slice(
      0,
      MAX_SUBJECTS,
    ),
    description: plainText(textOf(all('description')[0])),
  };
}
