/** The passwords of locked PDFs, by edition. They are never stored. */
export const passwords = new Map<string, string>();
