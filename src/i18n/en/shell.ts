export const shell = {
  library: 'Library',
  highlights: 'Highlights',
  stats: 'Stats',
  classics: 'Classics',
  settings: 'Settings',
  sections: 'Sections',
  update: {
    title: 'A new version is ready',
    body: 'Your books and notes stay as they are.',
    action: 'Restart now',
  },
  crash: {
    title: 'Something went wrong',
    body: 'The screen stopped with an error: {{detail}}',
    action: 'Back to the Library',
  },
  otherTab: {
    title: 'Open in another tab',
    body: 'Your library can be open in one tab at a time, so that nothing gets lost between them.',
    action: 'Use here',
  },
  insecure: {
    title: 'Books can’t be stored at this address',
    body: 'Browsers only give storage to secure addresses. Open the app over https, or at 127.0.0.1 on the computer that serves it.',
    action: 'Try again',
  },
  noStorage: {
    title: 'This window has no storage',
    body: 'Your books stay on this device, and this browser window allows no storage. Leave private browsing, or allow site data for this address.',
    action: 'Try again',
  },
  newerVersion: {
    title: 'Your library needs a newer version',
    body: 'It was last opened by a newer version of the app and has been left untouched. Update the app to open it.',
    action: 'Try again',
  },
  storageFull: {
    title: 'The storage is full',
    body: 'Your library can’t open until there is some free space on this device.',
    action: 'Try again',
  },
  notOpened: {
    title: 'Your library could not be opened',
    body: 'The app met an error, and has removed nothing: {{detail}}',
    action: 'Try again',
  },
  rebuilding: {
    title: 'Repairing your library',
    body: 'Its records are damaged. Whatever can be saved is being gathered.',
  },
};
