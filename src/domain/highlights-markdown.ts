export interface ExportedHighlight {
  bookId: string;
  title: string;
  author: string;
  chapter: string;
  /** Page and label, in the reader's language. */
  caption: string;
  text: string;
  note: string;
}

/** Escapes whatever Markdown would read as markup, so that text stays text. */
const literal = (text: string): string =>
  text
    .trim()
    .replace(/[\\`*_[\]<>&#|~$]/g, '\\$&')
    .replace(/^([-+=])/, '\\$1')
    .replace(/^(\d+)([.)])/, '$1\\$2');

const paragraphs = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map(literal)
    .filter(Boolean);
const line = (text: string): string => literal(text.replace(/\s+/g, ' '));

/** The highlights come grouped by book. */
export function highlightsMarkdown(highlights: ExportedHighlight[]): string {
  const blocks = highlights.flatMap((highlight, index) => {
    const before = highlights[index - 1];
    const newBook = before?.bookId !== highlight.bookId;
    return [
      ...(newBook ? [`# ${line(highlight.title)}`, line(highlight.author)] : []),
      highlight.chapter && (newBook || before?.chapter !== highlight.chapter)
        ? `## ${line(highlight.chapter)}`
        : '',
      paragraphs(highlight.text)
        .map((paragraph) => `> ${paragraph}`)
        .join('\n>\n'),
      `*${line(highlight.caption)}*`,
      ...paragraphs(highlight.note),
    ];
  });
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
