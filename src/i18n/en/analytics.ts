export const analytics = {
  title: 'Privacy',
  switch: 'Share anonymous statistics',
  help: 'Counts which features are used. Never a title, a word of a book, or anything that identifies you.',
};
