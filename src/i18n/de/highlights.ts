import type { Strings } from '../en';

export const highlights: Strings['highlights'] = {
  colours: {
    yellow: 'Gelb',
    green: 'Grün',
    blue: 'Blau',
    pink: 'Rosa',
    purple: 'Lila',
    orange: 'Orange',
  },
  selection: 'Auswahl',
  highlight: 'Markierung',
  note: 'Notiz',
  noteTooLong: 'Eine Notiz kann bis zu {{max, number}} Zeichen haben. Kürze sie, um sie zu speichern.',
  copy: 'Kopieren',
  copied: 'Kopiert',
  lookUp: 'Nachschlagen',
  card: 'Zitatkarte',
  edit: 'Markierung bearbeiten',
  delete: {
    title: 'Diese Markierung löschen?',
    body: 'Die Notiz wird mit gelöscht.',
  },
  search: 'Markierungen und Notizen suchen',
  allBooks: 'Alle Bücher',
  export: 'Als Markdown exportieren',
  labels: {
    title: 'Etiketten',
    help: 'Gib den Farben eigene Namen, etwa Idee oder Schön.',
  },
  empty: {
    title: 'Bewahre Sätze, die du liebst',
    body: 'Wähle im Buch ein paar Wörter und eine Farbe aus. Sie sammeln sich hier, mit deinen Notizen.',
  },
  noMatch: {
    title: 'Keine Markierung passt',
    body: 'Versuche weniger Wörter, ein anderes Etikett oder Buch.',
  },
};
