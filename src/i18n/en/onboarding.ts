export const onboarding = {
  skip: 'Skip',
  next: 'Continue',
  finish: 'Open my library',
  step: 'Step {{step}} of {{total}}',
  welcome: {
    title: 'Time for a book',
    text: 'Set a Focus of ten minutes or an hour, and read. There is no account, and your books stay yours.',
  },
  reminder: {
    title: 'Pick up the thread',
    text: 'Allow notifications to hear when a Focus ends, and to get your last lines in the evening.',
  },
  deep: {
    title: 'Let the rest wait',
    text: 'Choose the apps that pull you away. During a Focus, opening one offers your book instead.',
  },
};
