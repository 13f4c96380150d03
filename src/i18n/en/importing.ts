export const importing = {
  progress: 'Importing {{number}} of {{total}}',
  done_one: '{{count}} book added',
  done_other: '{{count}} books added',
  drop: 'Drop to add to your library',
  failed_one: 'One file was not added',
  failed_other: '{{count}} files were not added',
  refusals: {
    protected: "This book is protected and can't be opened",
    damaged: 'This file is damaged. Try getting it again.',
    unsupported: 'This file is not an EPUB or PDF.',
    fileTooLarge: 'This file is too large. The limit is {{megabytes}} MB.',
    unpackedTooLarge: 'This book is too large when unpacked. The limit is {{gigabytes}} GB.',
    tooManyEntries: 'This book is too large. The limit is {{entries, number}} entries.',
    needsPassword: 'This PDF needs its password.',
    wrongPassword: 'That is not the password.',
    storageFull: 'The storage is full. Free some space and try again.',
    unreadable: 'This file could not be read. Please try again.',
  },
  password: {
    field: 'Password',
    unlock: 'Unlock',
  },
};
