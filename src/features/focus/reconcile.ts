/**
 * Brings the block, the end alert and the lock screen in line with the stored Focus. Nothing else touches
 * them, and it can run any number of times, so whatever a kill interrupts is put right by the next run.
 */
import { getGlance, type Glance } from '@/data/focus/glance';
import { endFocusIfOver, getFocusState } from '@/data/focus/state';
import { getCurrentBook } from '@/data/library/books';
import type { Store } from '@/data/store';
import { isOver, type Focus } from '@/domain/focus';
import { i18n } from '@/i18n';
import { blocking, type Block } from '@/platform/blocking';
import { lockScreen, type FocusDisplay } from '@/platform/lock-screen';
import { notifications, type Notice } from '@/platform/notifications';
import { PALETTES } from '@/ui';
import { reportFailedAutosave } from '../live';
import { clockSetting } from './preferences';
import { usePage, wantsQuiet } from './presence';
import { publicWords } from './public-words';

function blockFor(focus: Focus, book: Glance | null): Block {
  return {
    focusId: focus.id,
    endsAt: focus.endsAt,
    colors: PALETTES.dark,
    shield: {
      title: book?.title ?? i18n.t('focus.title'),
      subtitle: i18n.t('focus.shield.subtitle'),
      read: i18n.t('focus.shield.read'),
      close: i18n.t('common.close'),
    },
    offer: {
      title: publicWords(book).title,
      body: i18n.t('focus.shield.offer'),
      bookId: book?.bookId ?? focus.bookId,
    },
  };
}

function alertFor(focus: Focus, book: Glance | null): Notice {
  const count = focus.plannedMinutes;
  return {
    key: focus.id,
    at: focus.endsAt,
    title: i18n.t('focus.complete'),
    body: count === null ? i18n.t('focus.outside.leftRunning') : i18n.t('focus.outside.done', { count }),
    action: book && { bookId: book.bookId },
    silent: wantsQuiet(usePage.getState()),
  };
}

function displayFor({ id, startedAt, endsAt, plannedMinutes }: Focus, book: Glance | null): FocusDisplay {
  const { paper, ink, quiet, accent } = PALETTES.dark;
  return {
    id,
    startedAt,
    endsAt,
    plannedMinutes,
    ...publicWords(book),
    label: i18n.t('focus.title'),
    clock: clockSetting.get(),
    minutesLabel: i18n.t('common.minutes', { minutes: '#' }),
    endedLabel: i18n.t('focus.complete'),
    colors: { paper, ink, quiet, accent },
  };
}

export interface Running {
  focus: Focus;
  book: Glance | null;
}

/** Resolves to the Focus that is running. One part's failure, a full disk included, holds up no other. */
export async function reconcileFocus(store: Store, signal?: AbortSignal): Promise<Running | null> {
  const state = await getFocusState(store.db);
  const now = Date.now();
  const focus = state.status === 'running' && !isOver(state, now) ? state : null;
  const book = focus && (await getGlance(store.db, await getCurrentBook(store.db)));
  if (signal?.aborted) return null;
  const notices = focus ? [alertFor(focus, book)] : [];

  const parts = [
    blocking.enforce(focus?.deep ? blockFor(focus, book) : null),
    notifications.replace([{ kind: 'focus', channelName: i18n.t('focus.outside.channel'), notices }]),
    lockScreen.show(focus && displayFor(focus, book)),
  ];
  if (state.status === 'running' && !focus)
    parts.push(store.write((writer) => endFocusIfOver(writer, now)).catch(reportFailedAutosave));
  // The page and its countdown do without any of the others, and the next run tries again.
  await Promise.all(parts.map((part) => part.catch(console.error)));
  return focus && { focus, book };
}
