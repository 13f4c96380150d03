/** The one quiet notification that follows leaving the book during a Focus. */
import type { Glance } from '@/data/focus/glance';
import { SECOND_MS } from '@/domain/duration';
import type { Focus } from '@/domain/focus';
import { i18n } from '@/i18n';
import { notifications, type Notice } from '@/platform/notifications';
import { callBackSetting } from './preferences';
import { usePage } from './presence';
import { publicWords } from './public-words';

const CALL_AFTER_MS = 45 * SECOND_MS;

export interface Leaving {
  at: number;
  focus: Focus;
  book: Glance | null;
}

function noticeFor({ at: leftAt, focus, book }: Leaving): Notice[] {
  const at = leftAt + CALL_AFTER_MS;
  const stillToCome = at > Date.now() && at < focus.endsAt;
  const { sentence, asleep } = usePage.getState();
  if (!book || focus.paper || asleep || !stillToCome || !callBackSetting.get()) return [];
  const { title, lines } = publicWords(
    sentence?.text && sentence.bookId === book.bookId ? { ...book, lastLines: sentence.text } : book,
  );
  return [{ key: focus.id, at, title, body: lines, action: { bookId: book.bookId }, silent: true }];
}

/** Null, on a return or at the Focus's end, withdraws it, also if it has come. */
export async function planCallBack(leaving: Leaving | null): Promise<void> {
  const notices = leaving ? noticeFor(leaving) : [];
  await notifications.replace([{ kind: 'away', channelName: i18n.t('focus.away.channel'), notices }]);
  if (!leaving) await notifications.dismiss('away');
}
