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
};
