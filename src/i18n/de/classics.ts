import type { Strings } from '../en';

export const classics: Strings['classics'] = {
  search: 'Titel oder Autor suchen',
  language: 'Sprache',
  allLanguages: 'Alle Sprachen',
  popular: 'Am beliebtesten',
  results: 'Treffer',
  loading: 'Der Katalog wird geöffnet',
  offline: {
    title: 'Zum Stöbern verbinden',
    body: 'Die Bücher in deiner Bibliothek öffnen sich weiterhin, und Downloads laufen weiter, sobald du verbunden bist.',
  },
  starter: {
    title: 'Eine erste Auswahl',
    building: 'Der ganze Katalog wird vorbereitet und erscheint hier von selbst.',
    missing: 'Der ganze Katalog wurde noch nicht geladen, daher stehen hier einige bekannte Titel.',
  },
  noMatch: {
    title: 'Kein Klassiker passt',
    body: 'Versuche weniger Wörter oder alle Sprachen.',
  },
  credit: 'Von Project Gutenberg. In den USA gemeinfrei; anderswo gilt das Recht deines Landes.',
  owned: 'In deiner Bibliothek',
  download: 'Herunterladen',
  downloading: 'Wird heruntergeladen',
  waiting: 'Wartet auf eine Verbindung',
  added: '{{title}} ist in deiner Bibliothek',
  failed: 'Der Download ist fehlgeschlagen',
  reasons: {
    mirror: 'Der Server konnte das Buch nicht von Project Gutenberg holen. Versuche es später noch einmal.',
    unknown: 'Der Server hat dieses Buch nicht.',
  },
};
