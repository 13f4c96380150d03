import type { Strings } from '../en';

export const subscription: Strings['subscription'] = {
  title: 'Abo',
  headline: 'Teile die Sätze, die dir bleiben',
  perks: {
    cards: 'Zitatkarten und Videos speichern und teilen',
    quiet: 'Keine Hinweise auf das Abo',
    devices: 'Auf all deinen Geräten',
  },
  subscribe: 'Abonnieren',
  price: '{{price}} im Jahr',
  terms:
    'Es verlängert sich jährlich, wenn du nicht spätestens einen Tag vorher in deinem Store-Konto kündigst. Lesen bleibt kostenlos.',
  free: 'Es wird nichts berechnet. Der Browser hat keinen Store, daher wird ein Jahr auf diesem Gerät freigeschaltet.',
  elsewhere:
    'Abonniere in der Telefon-App und schalte die Synchronisierung ein. Das Abo erreicht dann diesen Browser.',
  restore: 'Käufe wiederherstellen',
  outcomes: {
    pending: 'Der Kauf wartet auf Bestätigung und gilt dann von selbst.',
    nothing: 'Es wurde kein laufendes Abo gefunden.',
    refused:
      'Der Store hat den Kauf nicht zugelassen. Prüfe deine Zahlungsmethode und die Beschränkungen dieses Geräts.',
    unreachable: 'Der Store ist nicht erreichbar. Versuche es später noch einmal.',
  },
  retryPrice: 'Preis erneut abfragen',
  legal: {
    title: 'Bedingungen und Datenschutz',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutzerklärung',
    notOpened: 'Die Seite ließ sich nicht öffnen',
  },
  thanks: 'Danke für dein Abo',
  active: 'Abonniert bis {{date}}',
  inactive: 'Nicht abonniert',
  manage: 'Im Store verwalten',
  learn: 'Mehr erfahren',
};
