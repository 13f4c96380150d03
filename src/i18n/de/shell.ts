import type { Strings } from '../en';

export const shell: Strings['shell'] = {
  library: 'Bibliothek',
  highlights: 'Markierungen',
  stats: 'Statistik',
  classics: 'Klassiker',
  settings: 'Einstellungen',
  sections: 'Bereiche',
  update: {
    title: 'Eine neue Version ist bereit',
    body: 'Deine Bücher und Notizen bleiben, wie sie sind.',
    action: 'Jetzt neu starten',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    body: 'Die Ansicht wurde durch einen Fehler beendet: {{detail}}',
    action: 'Zurück zur Bibliothek',
  },
  otherTab: {
    title: 'In einem anderen Tab geöffnet',
    body: 'Deine Bibliothek kann nur in einem Tab zugleich geöffnet sein, damit nichts verloren geht.',
    action: 'Hier verwenden',
  },
  insecure: {
    title: 'Unter dieser Adresse lassen sich keine Bücher speichern',
    body: 'Browser geben nur sicheren Adressen Speicherplatz. Öffne die App über https oder unter 127.0.0.1 auf dem Computer, der sie bereitstellt.',
    action: 'Erneut versuchen',
  },
  noStorage: {
    title: 'Dieses Fenster hat keinen Speicher',
    body: 'Deine Bücher bleiben auf diesem Gerät, doch dieses Browserfenster erlaubt keinen Speicher. Verlasse den privaten Modus oder erlaube Websitedaten für diese Adresse.',
    action: 'Erneut versuchen',
  },
  newerVersion: {
    title: 'Deine Bibliothek braucht eine neuere Version',
    body: 'Sie wurde zuletzt mit einer neueren Version der App geöffnet und bleibt unverändert. Aktualisiere die App, um sie zu öffnen.',
    action: 'Erneut versuchen',
  },
  storageFull: {
    title: 'Der Speicher ist voll',
    body: 'Deine Bibliothek lässt sich erst öffnen, wenn auf diesem Gerät wieder Platz ist.',
    action: 'Erneut versuchen',
  },
  notOpened: {
    title: 'Deine Bibliothek ließ sich nicht öffnen',
    body: 'Die App ist auf einen Fehler gestoßen und hat nichts entfernt: {{detail}}',
    action: 'Erneut versuchen',
  },
  rebuilding: {
    title: 'Deine Bibliothek wird repariert',
    body: 'Ihre Daten sind beschädigt. Was sich retten lässt, wird gerade gesammelt.',
  },
};
