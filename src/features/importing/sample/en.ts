import type { SampleText } from './build-sample';

export const en: SampleText = {
  title: 'Ten Quiet Minutes',
  author: 'Reading Focus Timer',
  chapters: [
    [
      'The first page',
      'Most books are not abandoned. They are put down for a moment, because something buzzed, and the moment goes on for a month. This small book is about picking one up again.',
      'Begin with the only thing that a reader has to know. To turn the page, tap near the right edge, swipe, or press the right arrow key. The left edge takes you back.',
      'You never have to save your place. It is written down at every turn, so the battery may die, or the train may arrive, and this sentence will be waiting where you left it.',
      'The line at the bottom counts pages as a printed book would. Make the letters as large as you like: page twelve stays page twelve, here and on every other device that you own.',
    ],
    [
      'Making yourself at home',
      'Tap the middle of the page and the controls appear. Tap again and they leave you alone.',
      'Under Appearance there is Paper for the day, Sepia for the lamp and Night for the hour when everyone else is asleep. There are six typefaces, and a slider for their size. Try a few. The right one is the one that you stop noticing.',
      'Pages can change at once, slide, or curl under your finger. If you would rather scroll, you may. And when your eyes are busy with the washing-up, the book can be read aloud to you.',
      'Should you wander off through the contents or a search, look for the small button that offers to take you back. It is a finger kept between the pages.',
    ],
    [
      'A pencil in the margin',
      'Some sentences ask to be kept. Here is one to practise on: a book is the only place where you can be alone and in good company at once.',
      'Hold a word and draw the selection along, or drag over it with the mouse. Choose a colour, and add a note if you have something to say in return.',
      'Everything that you mark is gathered under Highlights, where you can search it, or carry it away as a file. The six colours can be given names of your own, such as Idea, or Beautiful, or Surely not.',
    ],
    [
      'Ten quiet minutes',
      'An hour for reading is hard to find. Ten minutes are lying about everywhere.',
      'Tap the middle of the page and choose Focus. Pick a length, and the app will tell you how far that should take you. Then it counts down quietly in the corner, and when the time is up it says so without taking the page away.',
      'Stats keeps an honest record. A page counts when you have read it, and not when you have flipped past it. One page a day is enough to keep a streak alive.',
      'That is all there is to learn. Bring a book of your own, or choose one of the classics. But first turn this last page, for the pleasure of having finished something.',
    ],
  ],
};
