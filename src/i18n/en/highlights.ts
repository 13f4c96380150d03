export const highlights = {
  colours: {
    yellow: 'Yellow',
    green: 'Green',
    blue: 'Blue',
    pink: 'Pink',
    purple: 'Purple',
    orange: 'Orange',
  },
  selection: 'Selection',
  highlight: 'Highlight',
  note: 'Note',
  noteTooLong: 'A note can have up to {{max, number}} characters. Shorten it to save it.',
  copy: 'Copy',
  copied: 'Copied',
  lookUp: 'Look up',
  card: 'Quote card',
  edit: 'Edit the highlight',
  delete: {
    title: 'Delete this highlight?',
    body: 'Its note goes with it.',
  },
  search: 'Search highlights and notes',
  allBooks: 'All books',
  export: 'Export as Markdown',
  labels: {
    title: 'Labels',
    help: 'Give the colours names of your own, such as Idea or Beautiful.',
  },
  empty: {
    title: 'Keep the lines that you love',
    body: 'Select some words in a book and pick a colour. They gather here, with your notes.',
  },
  noMatch: {
    title: 'No highlight matches',
    body: 'Try fewer words, or another label or book.',
  },
};
