import type { Strings } from '../en';

export const sync: Strings['sync'] = {
  title: 'Synchronisierung',
  help: 'Bücher, Lesestellen und Notizen erreichen deine anderen Geräte über deine eigene Cloud. Wähle auf jedem dieselbe.',
  kinds: {
    icloud: 'iCloud',
    webdav: 'WebDAV',
    folder: 'Ein synchronisierter Ordner',
  },
  suits: {
    icloud: 'Am besten, wenn all deine Geräte iPhones, iPads und Macs mit dieser App sind.',
    webdav: 'Für Nextcloud oder einen eigenen Server. Funktioniert auch unter Android.',
    folder: 'Verbindet den Ordner von iCloud Drive oder Nextcloud am Computer mit deinem Telefon.',
  },
  status: {
    off: 'Aus',
    syncing: 'Wird synchronisiert …',
    current: 'Auf dem neuesten Stand',
    paused: 'Synchronisierung pausiert',
    partial: 'Teilweise synchronisiert',
  },
  reasons: {
    offline: 'Du bist offline. Deine Änderungen sind sicher und werden später gesendet.',
    unreachable:
      'Der Server ist nicht erreichbar und vielleicht ausgefallen. Es wird von selbst erneut versucht.',
    credentials: 'Der Server hat Benutzernamen oder Passwort abgelehnt.',
    quota: 'Der Speicher deiner Cloud ist voll. Sobald Platz ist, geht es weiter.',
    permission: 'Der Browser braucht deine Erlaubnis, den Ordner wieder zu nutzen.',
    account: 'Melde dich in den Systemeinstellungen bei iCloud an.',
    accountChanged:
      'Ein anderes iCloud-Konto ist angemeldet. Wähle iCloud erneut, um diese Bibliothek dorthin zu senden.',
    removed: 'Die Daten dieser App wurden aus iCloud entfernt. Wähle iCloud erneut, um sie wieder zu senden.',
    busy: 'Der Server ist ausgelastet. Es geht von selbst weiter.',
    newerFormat: 'Ein anderes Gerät hat eine neuere Version der App. Aktualisiere diese.',
    server: 'Der Server hat unerwartet geantwortet. Es wird von selbst erneut versucht.',
    timeout: 'Der Server hat nicht rechtzeitig geantwortet. Es wird von selbst erneut versucht.',
    down: 'Der Server ist ausgefallen oder gestört. Es wird von selbst erneut versucht.',
    foreignPage:
      'Statt des Servers hat etwas anderes geantwortet, etwa die Anmeldeseite eines Netzes. Es wird von selbst erneut versucht.',
    forbidden: 'Der Server erlaubt das diesem Konto nicht.',
    deviceFull: 'Der Speicher dieses Geräts ist voll. Lösche ein Buch oder schaffe Platz.',
    damagedLog:
      'Eine Datei mit Änderungen in deiner Cloud ist beschädigt. Alles andere wird synchronisiert. Wähle auf deinen anderen Geräten „Jetzt synchronisieren“, dann wird sie erneut gesendet.',
    tooLarge: 'Der Server lehnt eine so große Datei ab.',
    notKept: 'Der Server hat das Gesendete nicht behalten. Es wird von selbst erneut versucht.',
    notThere:
      'Die Datei ist noch nicht in deiner Cloud. Öffne die App auf einem Gerät, das sie hat, oder importiere sie erneut.',
    damagedThere:
      'Die Datei in deiner Cloud ist beschädigt. Öffne die App auf einem Gerät, das sie hat, oder importiere sie erneut.',
    damagedHere: 'Die Datei auf diesem Gerät ist beschädigt. Importiere sie erneut, um sie zu reparieren.',
    unexpected: 'Auf diesem Gerät ist etwas schiefgegangen.',
  },
  statusLabel: 'Status',
  now: 'Jetzt synchronisieren',
  stop: 'Synchronisierung ausschalten',
  form: {
    address: 'Serveradresse',
    user: 'Benutzername',
    password: 'Passwort',
    connect: 'Verbinden',
    invalid: 'Gib die Adresse eines WebDAV-Ordners ein.',
    insecure: 'Verwende https. Einfaches http gäbe dein Passwort außerhalb deines lokalen Netzes preis.',
    unreachableInBrowser:
      'Der Server ist nicht erreichbar. Im Browser muss er diese Seite außerdem erlauben (CORS), was Nextcloud und Apache von sich aus nicht tun; mit ihnen hilft ein synchronisierter Ordner.',
    unreachable: 'Der Server ist nicht erreichbar. Prüfe die Adresse und deine Verbindung.',
    notWebDav: 'Der Server hat unerwartet geantwortet. Prüfe, ob die Adresse zu einem WebDAV-Ordner führt.',
  },
  backup: {
    title: 'Sicherung',
    help: 'Eine Zip-Datei mit Büchern, Notizen, Regalen und Statistik. Beim Wiederherstellen wird ergänzt, und die jeweils spätere Änderung bleibt.',
    export: 'Sicherung exportieren',
    restore: 'Aus Sicherung wiederherstellen',
    working: 'In Arbeit …',
    restored: 'Die Sicherung wurde wiederhergestellt',
    failed: 'Die Sicherung ließ sich nicht wiederherstellen',
    chosenBack: 'Deine Auswahl ist wieder da',
    notABackup: 'Diese Datei ist keine Sicherung dieser App oder ist beschädigt.',
    newer: 'Sie stammt von einer neueren Version. Aktualisiere zuerst die App.',
    notExported: 'Die Sicherung ließ sich nicht erstellen',
    incomplete: 'Einige Dateien fehlen in der Sicherung',
    leftOut: 'Sie enthält alle Lesestellen, Notizen und Regale, diese Dateien wurden aber ausgelassen.',
    partly: 'Ein Teil der Sicherung ist nicht zurück',
    missing: 'Das hier konnte die Sicherung nicht liefern.',
    damagedRecords: 'Einige Einträge, deren Teil der Sicherung beschädigt ist',
    causes: {
      absent: 'Die Datei ist nicht in der Sicherung.',
      damaged: 'Die Datei in der Sicherung ist beschädigt.',
    },
    deletedSince:
      'Das hier wurde nach der Sicherung gelöscht. Es bleibt gelöscht, wenn du es nicht zurückholst.',
    kinds: {
      book: 'Ein Buch, mit Lesestelle und Notizen',
      shelf: 'Ein Regal',
      highlight: 'Eine Markierung in „{{title}}“',
      note: 'Eine Notiz in „{{title}}“',
      bookmark: 'Ein Lesezeichen in „{{title}}“',
    },
    bringBack: 'Zurückholen',
    leaveDeleted: 'So lassen',
    chooseAll: 'Alle auswählen',
    chooseNone: 'Keine auswählen',
  },
  partial: 'Lesestellen, Notizen und Regale sind synchronisiert, die unten genannten Dateien aber nicht.',
  skip: 'Ohne diese Datei fortfahren',
  files: {
    up: 'Wartet auf das Senden',
    down: 'Wartet auf das Laden',
    cover: 'Das Cover von „{{title}}“',
    more: 'und {{count, number}} weitere',
    missing: 'Die Datei ist nicht auf diesem Gerät. Verbinde deine Cloud oder importiere die Datei erneut.',
  },
  revived: {
    title: '„{{title}}“ ist wieder da',
    byHighlight:
      'Es wurde gelöscht, doch auf einem Gerät, das davon noch nichts wusste, kam eine Markierung hinzu. Deshalb ist es mit Notizen und Regalen zurück.',
    byOther:
      'Es wurde gelöscht, doch auf einem anderen Gerät wurde inzwischen eine Notiz darin geschrieben, oder es wurde aus einer Sicherung zurückgeholt.',
  },
  recovery: {
    title: 'Die Daten deiner Bibliothek waren beschädigt',
    happened:
      'Die Datei mit deinen Lesestellen, Notizen und Regalen war nicht vollständig lesbar. Sie wurde beiseitegelegt, und keine Buchdatei wurde entfernt.',
    fromCopy:
      'Was noch lesbar war, wurde mit der Kopie dieses Geräts vom {{day}}, {{time}} Uhr, zusammengeführt. Spätere Änderungen können fehlen.',
    noCopy: 'Was noch lesbar war, ist zurück, doch auf diesem Gerät gab es keine Kopie, um Lücken zu füllen.',
    now: 'Jetzt in deiner Bibliothek: {{books}}, {{highlights}}',
    highlights_one: '{{count, number}} Markierung',
    highlights_other: '{{count, number}} Markierungen',
    ways: 'Falls etwas fehlt',
    syncOn: 'Holt alles zurück, was deine Cloud erreicht hatte.',
    syncOff: 'Falls du sie genutzt hast, verbinde dieselbe Cloud.',
    goOn: 'Weiter',
  },
  stray: {
    title_one: 'Eine Buchdatei ist nicht in deiner Bibliothek',
    title_other: '{{count, number}} Buchdateien sind nicht in deiner Bibliothek',
    why: 'Ein Import wurde abgebrochen, oder die Daten der Bibliothek waren beschädigt.',
    add_one: 'Die noch vorhandene Buchdatei hinzufügen',
    add_other: 'Die {{count, number}} noch vorhandenen Buchdateien hinzufügen',
    help: 'Auf diesem Gerät, aber nicht in deiner Bibliothek.',
    name: 'Gerettetes Buch {{number}}',
  },
};
