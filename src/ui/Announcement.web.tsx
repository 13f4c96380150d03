/** A browser's screen reader follows the roles and `aria-live`. */
export const Announcement = (): null => null;
