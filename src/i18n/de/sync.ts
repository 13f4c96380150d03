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
  },
  reasons: {
    offline: 'Du bist offline. Deine Änderungen sind sicher und werden später gesendet.',
    unreachable:
      'Der Server ist nicht erreichbar. Im Browser muss er diese Seite außerdem erlauben (CORS), was Nextcloud und Apache von sich aus nicht tun; mit ihnen hilft ein synchronisierter Ordner.',
    credentials: 'Der Server hat Benutzernamen oder Passwort abgelehnt.',
    quota: 'Der Speicher ist voll. Sobald Platz ist, geht es weiter.',
    permission: 'Der Browser braucht deine Erlaubnis, den Ordner wieder zu nutzen.',
    account: 'Melde dich in den Systemeinstellungen bei iCloud an.',
    accountChanged:
      'Ein anderes iCloud-Konto ist angemeldet. Wähle iCloud erneut, um diese Bibliothek dorthin zu senden.',
    removed: 'Die Daten dieser App wurden aus iCloud entfernt. Wähle iCloud erneut, um sie wieder zu senden.',
    busy: 'Der Server ist ausgelastet. Es geht von selbst weiter.',
    newerFormat: 'Ein anderes Gerät hat eine neuere Version der App. Aktualisiere diese.',
    server: 'Der Server hat unerwartet geantwortet. Prüfe, ob die Adresse zu einem WebDAV-Ordner führt.',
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
  },
  backup: {
    title: 'Sicherung',
    help: 'Eine Zip-Datei mit Büchern, Notizen, Regalen und Statistik. Beim Wiederherstellen wird ergänzt, und die jeweils spätere Änderung bleibt.',
    export: 'Sicherung exportieren',
    restore: 'Aus Sicherung wiederherstellen',
    working: 'In Arbeit …',
    restored: 'Die Sicherung wurde wiederhergestellt',
    damagedBooks: 'Bücher, deren Datei darin beschädigt war: {{count}}',
    failed: 'Die Sicherung ließ sich nicht wiederherstellen',
    notABackup: 'Diese Datei ist keine Sicherung dieser App oder ist beschädigt.',
    newer: 'Sie stammt von einer neueren Version. Aktualisiere zuerst die App.',
  },
};
