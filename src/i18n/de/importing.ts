import type { Strings } from '../en';

export const importing: Strings['importing'] = {
  progress: '{{number}} von {{total}} wird importiert',
  done_one: '{{count}} Buch hinzugefügt',
  done_other: '{{count}} Bücher hinzugefügt',
  drop: 'Loslassen, um zur Bibliothek hinzuzufügen',
  failed_one: 'Eine Datei wurde nicht hinzugefügt',
  failed_other: '{{count}} Dateien wurden nicht hinzugefügt',
  refusals: {
    protected: 'Dieses Buch ist geschützt und lässt sich nicht öffnen',
    damaged: 'Diese Datei ist beschädigt. Lade sie noch einmal herunter.',
    unsupported: 'Diese Datei ist kein EPUB und kein PDF.',
    fileTooLarge: 'Diese Datei ist zu groß. Die Grenze liegt bei {{megabytes}} MB.',
    unpackedTooLarge: 'Dieses Buch ist entpackt zu groß. Die Grenze liegt bei {{gigabytes}} GB.',
    tooManyEntries: 'Dieses Buch ist zu groß. Die Grenze liegt bei {{entries, number}} Einträgen.',
    needsPassword: 'Dieses PDF braucht sein Passwort.',
    wrongPassword: 'Das Passwort stimmt nicht.',
    storageFull: 'Der Speicher ist voll. Schaffe Platz und versuche es noch einmal.',
    unreadable: 'Diese Datei ließ sich nicht lesen. Bitte versuche es noch einmal.',
  },
  password: {
    field: 'Passwort',
    unlock: 'Entsperren',
  },
};
