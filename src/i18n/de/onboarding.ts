import type { Strings } from '../en';

export const onboarding: Strings['onboarding'] = {
  skip: 'Überspringen',
  next: 'Weiter',
  finish: 'Zu meiner Bibliothek',
  step: 'Schritt {{step}} von {{total}}',
  welcome: {
    title: 'Zeit für ein Buch',
    text: 'Stell einen Fokus von zehn Minuten oder einer Stunde ein und lies. Es gibt kein Konto, und deine Bücher bleiben bei dir.',
  },
  reminder: {
    title: 'Nimm den Faden auf',
    text: 'Erlaube Mitteilungen, um das Ende eines Fokus zu hören und abends deine letzten Zeilen zu bekommen.',
  },
  deep: {
    title: 'Der Rest kann warten',
    text: 'Wähle die Apps, die dich ablenken. Öffnest du im Fokus eine davon, wartet dort dein Buch.',
  },
};
