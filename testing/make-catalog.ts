import { zipSync } from 'fflate';
import { createTar } from 'nanotar';

const valued = (tag, values) =>
  values
    .map((value) => `<${tag}><rdf:Description><rdf:value>${value}</rdf:value></rdf:Description></${tag}>`)
    .join('');

const file = (url, type, bytes) =>
  `<dcterms:hasFormat><pgterms:file rdf:about="${url}"><dcterms:extent>${bytes}</dcterms:extent>${valued('dcterms:format', [type])}</pgterms:file></dcterms:hasFormat>`;

/** A record in the layout of Project Gutenberg's feed. */
export function makeRdf({
  id,
  title,
  author = 'Lane, Mira',
  aliases = [],
  language = 'en',
  downloads = 0,
  pages = 100,
  subjects = [],
  bookshelves = [],
  summary = '',
  audio = false,
}) {
  return `<rdf:RDF><pgterms:ebook rdf:about="ebooks/${id}">
    <dcterms:rights>Public domain in the USA.</dcterms:rights>
    <pgterms:downloads>${downloads}</pgterms:downloads>
    <dcterms:creator><pgterms:agent>
      <pgterms:birthdate>1801</pgterms:birthdate><pgterms:deathdate>1866</pgterms:deathdate>
      <pgterms:name>${author}</pgterms:name>${aliases.map((alias) => `<pgterms:alias>${alias}</pgterms:alias>`).join('')}
    </pgterms:agent></dcterms:creator>
    <dcterms:title>${title}</dcterms:title>
    ${summary && `<pgterms:marc520>${summary} (This is an automatically generated summary.)</pgterms:marc520>`}
    ${valued('dcterms:language', [language])}${valued('dcterms:type', ['Text'])}
    ${valued('dcterms:subject', subjects)}${valued('pgterms:bookshelf', bookshelves)}
    ${file(`${id}.epub.noimages`, 'application/epub+zip', 200_000)}
    ${file(`${id}.txt.utf-8`, 'text/plain; charset=utf-8', 19_000 + pages * 1560)}
    ${audio ? file(`${id}.mp3`, 'audio/mpeg', 9_000_000) : ''}
  </pgterms:ebook></rdf:RDF>`;
}

export function makeCatalogArchive(books) {
  const records = books.map((book) => ({
    name: `cache/epub/${book.id}/pg${book.id}.rdf`,
    data: makeRdf(book),
  }));
  return zipSync({ 'rdf-files.tar': createTar(records) });
}
