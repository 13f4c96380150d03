import type { Strings } from '../en';

export const reminders: Strings['reminders'] = {
  title: 'Erinnerung am Abend',
  remindMe: 'Ans Lesen erinnern',
  help: 'Deine letzten Zeilen und deine Serie, an Tagen, an denen du nicht gelesen hast.',
  browserHelp:
    'An Tagen, an denen du nicht gelesen hast. Im Browser kommt sie nur, solange die App offen ist.',
  time: 'Uhrzeit',
  hour: 'Stunde',
  minute: 'Minute',
  chooseBook: 'Ein guter Abend, um ein Buch anzufangen.',
  keepStreak_one: 'Eine Seite genügt für deine Serie von {{count, number}} Tag.',
  keepStreak_other: 'Eine Seite genügt für deine Serie von {{count, number}} Tagen.',
  breaks: {
    title: 'Deine Pausen',
    note: 'Zu jeder Pause bringt eine Mitteilung deine letzten Zeilen, und ein Tippen startet den Fokus. Ist das Tagesziel erreicht, bleibt sie aus.',
    add: 'Pause hinzufügen',
    one: 'Pause',
    days: 'Tage',
    everyDay: 'Jeden Tag',
    noDays: 'Wähle mindestens einen Tag.',
    remove: 'Diese Pause entfernen',
    pages: '{{time}}: etwa {{pages}}, bis Seite {{page}}.',
    bookEnd: 'In {{time}} kommst du bis zum Ende des Buchs.',
  },
};
