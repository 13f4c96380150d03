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
  page: 'Seite {{page}}',
  unplaced: 'Ohne Stelle: in dieser Ausgabe nicht gefunden',
  noteHeld:
    'Diese Notiz ließ sich noch nicht speichern. Sie bleibt hier und wird gespeichert, sobald es geht.',
  noteNotSaved: 'Die Notiz ist noch nicht gespeichert',
  deleted: 'Markierung gelöscht',
  undo: 'Rückgängig',
  daily: 'Heute aus deinen Markierungen',
  keptWords: 'Wörter',
  typed: {
    title: 'Zitat eintippen',
    hint: 'Schreib die Sätze ab, die du behalten willst.',
    words: 'Zitat',
    page: 'Seite',
    needsWords: 'Tippe die Wörter ein, die du behalten willst.',
  },
  kindle: {
    import: 'Markierungen importieren',
    hint: 'Du kannst auch die „My Clippings.txt“ eines Kindle mitbringen.',
    running: 'Markierungen werden importiert',
    nothingNew: 'Keine neuen Markierungen',
    added_one: '{{count, number}} Markierung hinzugefügt',
    added_other: '{{count, number}} Markierungen hinzugefügt',
    updated_one: '{{count, number}} hat einen längeren Text oder eine Notiz bekommen.',
    updated_other: '{{count, number}} haben einen längeren Text oder eine Notiz bekommen.',
    known_one: '{{count, number}} war schon da oder wurde hier gelöscht.',
    known_other: '{{count, number}} waren schon da oder wurden hier gelöscht.',
    fileless_one: '{{count, number}} steht bei einem Buch ohne Datei: {{titles}}.',
    fileless_other: '{{count, number}} stehen bei Büchern ohne Datei: {{titles}}.',
    unplaced_one: '{{count, number}} wurde im Buch nicht gefunden und bleibt ohne Stelle.',
    unplaced_other: '{{count, number}} wurden im Buch nicht gefunden und bleiben ohne Stelle.',
    bookmarks_one: '{{count, number}} Lesezeichen wurde ausgelassen.',
    bookmarks_other: '{{count, number}} Lesezeichen wurden ausgelassen.',
    limited_one:
      'Der Kindle hat den Text von {{count, number}} Markierung zurückgehalten: Das Kopierlimit des Buchs war erreicht.',
    limited_other:
      'Der Kindle hat den Text von {{count, number}} Markierungen zurückgehalten: Das Kopierlimit eines Buchs war erreicht.',
    unreadable_one: '{{count, number}} Eintrag war leer oder nicht lesbar.',
    unreadable_other: '{{count, number}} Einträge waren leer oder nicht lesbar.',
    problemTitle: 'Die Markierungen ließen sich nicht importieren',
    problems: {
      notClippings:
        'Diese Datei enthält keine Kindle-Markierungen. Verbinde den Kindle mit einem Computer und wähle „My Clippings.txt“ in seinem Ordner documents.',
      notUnicode:
        'Diese Datei ist kein Text in UTF-8. Kopiere „My Clippings.txt“ erneut vom Kindle oder speichere sie als UTF-8.',
      tooLarge: 'Diese Datei ist größer als {{megabytes}} MB.',
      storageFull:
        'Der Speicher dieses Geräts ist voll. Schaffe Platz und importiere die Datei erneut; es kommt nur hinzu, was fehlt.',
      failed:
        'Die Datei ließ sich nicht bis zum Ende lesen. Importiere sie erneut; es kommt nur hinzu, was fehlt.',
    },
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
