/** A screen's deep link is this and its path. File and content URLs lack it, so the router ignores them. */
export const LINK_PREFIX = 'readingfocus://';
