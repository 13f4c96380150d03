import type { Strings } from '../en';

export const analytics: Strings['analytics'] = {
  title: 'Datenschutz',
  switch: 'Anonyme Statistik teilen',
  help: 'Zählt, welche Funktionen genutzt werden. Nie ein Titel, ein Wort aus einem Buch oder etwas, das dich erkennbar macht.',
};
