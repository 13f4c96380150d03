import type { Glance } from '@/data/focus/glance';
import { i18n } from '@/i18n';
import { LINK_PREFIX } from '@/platform/links';
import { hideTextSetting } from './preferences';

/** In UTF-16 units. With the last lines, it keeps a Live Activity within its 4 KB in any script. */
const MAX_TITLE_LENGTH = 120;

export interface PublicWords {
  title: string;
  lines: string;
  url: string;
}

function shortened(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return `${title.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** What may be said of a book where others can see it. */
export function publicWords(book: Glance | null): PublicWords {
  const plain = { title: i18n.t('common.appName'), lines: i18n.t('focus.outside.waiting') };
  if (!book) return { ...plain, url: LINK_PREFIX };
  const url = `${LINK_PREFIX}${book.paper ? 'paper' : 'read'}/${book.bookId}`;
  if (hideTextSetting.get()) return { ...plain, url };
  const lines = book.lastLines || i18n.t('focus.outside.page', { page: book.page });
  return { title: shortened(book.title), lines, url };
}
