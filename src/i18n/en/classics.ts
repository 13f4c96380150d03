export const classics = {
  search: 'Search title or author',
  language: 'Language',
  allLanguages: 'All languages',
  popular: 'Most popular',
  results: 'Results',
  loading: 'Opening the catalogue',
  offline: {
    title: 'Connect to browse',
    body: 'The books in your library still open, and downloads go on once you are connected.',
  },
  starter: {
    title: 'A starter list',
    building: 'The whole catalogue is being prepared, and will appear here by itself.',
    missing: 'The whole catalogue has not been fetched yet, so these are a few well-known titles.',
  },
  noMatch: {
    title: 'No classic matches',
    body: 'Try fewer words, or all languages.',
  },
  credit: 'From Project Gutenberg. Public domain in the USA; elsewhere, check your country’s law.',
  owned: 'In your library',
  download: 'Download',
  downloading: 'Downloading',
  waiting: 'Waiting for a connection',
  added: '{{title}} is in your library',
  failed: 'The download failed',
  reasons: {
    mirror: 'The server could not get this book from Project Gutenberg. Try again later.',
    unknown: 'The server does not have this book.',
  },
};
