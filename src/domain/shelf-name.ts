/** Two shelves have one name when these are equal. Case and spacing make no difference. */
export const shelfNameKey = (name: string): string =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
