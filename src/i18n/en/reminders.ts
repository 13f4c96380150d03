export const reminders = {
  title: 'Evening reminder',
  remindMe: 'Remind me to read',
  help: 'Your last lines and your streak, on days when you haven’t read.',
  browserHelp: 'On days when you haven’t read. In a browser it comes only while the app is open.',
  time: 'Time',
  hour: 'Hour',
  minute: 'Minute',
  chooseBook: 'A good evening to begin a book.',
  keepStreak_one: 'One page keeps your {{count, number}}-day streak.',
  keepStreak_other: 'One page keeps your {{count, number}}-day streak.',
};
