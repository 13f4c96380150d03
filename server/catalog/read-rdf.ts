import { Parser } from 'htmlparser2';
import type { CatalogEntry } from '@/domain/catalog/entry';

/** One record of Project Gutenberg's feed. Null unless it is a public-domain text that has an EPUB. */
export function readRdf(xml: string): CatalogEntry | null {
  const open: string[] = [];
  const found = { id: NaN, title: '', type: '', rights: '', popularity: 0, hasEpub: false };
  const authors: { name: string }[] = [];
  const languages: string[] = [];
  let text = '';

  new Parser(
    {
      onopentag(name, attributes) {
        if (name === 'pgterms:ebook') found.id = Number(attributes['rdf:about']?.replace('ebooks/', ''));
        open.push(name);
        text = '';
      },
      ontext: (piece) => void (text += piece),
      onclosetag(name) {
        const field = open[2];
        // A copy, since a slice would keep its whole record in memory.
        const value = () => Buffer.from(text.trim()).toString();
        open.pop();
        if (name === 'dcterms:title') found.title = value().replace(/\s*:?\s*(\$[a-z]|[\r\n])\s*/g, ': ');
        else if (name === 'dcterms:rights') found.rights = text;
        else if (name === 'pgterms:downloads') found.popularity = Number(text) || 0;
        else if (name === 'pgterms:name' && field === 'dcterms:creator') authors.push({ name: value() });
        else if (name === 'rdf:value' && field === 'dcterms:language') languages.push(value());
        else if (name === 'rdf:value' && field === 'dcterms:type') found.type = text;
        else if (name === 'rdf:value' && field === 'dcterms:hasFormat')
          found.hasEpub ||= text.startsWith('application/epub');
      },
    },
    { xmlMode: true },
  ).end(xml);

  const { id, title, type, rights, popularity, hasEpub } = found;
  const wanted = Number.isInteger(id) && type === 'Text' && rights.startsWith('Public domain') && hasEpub;
  return wanted ? { id, title, authors, languages, epubFile: `${id}.epub`, popularity } : null;
}
