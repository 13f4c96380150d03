/** The Focus of this device. It is in the database, so that its end and its record are one transaction. */
import * as v from 'valibot';
import { afterLeaving, afterReturning, attentionOf, isAway, msWithBook } from '@/domain/attention';
import { MINUTE_MS, SECOND_MS } from '@/domain/duration';
import {
  beginFocus,
  creditedUntil,
  FocusStateSchema,
  isOver,
  type FocusPlan,
  type FocusState,
} from '@/domain/focus';
import { addTime } from '@/domain/slices';
import { markOpened } from '../library/books';
import { getMeta, setMeta } from '../meta';
import { query } from '../query';
import { getLastTurnOn, getPagesReadOn } from '../stats/sessions';
import type { Writer } from '../writer';
import { setPageQuestion } from './paper';

const KEY = 'focus';
const SEEN_KEY = 'focusSeenAt';
const IDLE: FocusState = { status: 'idle' };
const StoredSchema = v.fallback(v.pipe(v.string(), v.parseJson(), FocusStateSchema), IDLE);

/** How often `noteStillThere` is called while the reader is with the book. */
export const SEEN_EVERY_MS = 5 * SECOND_MS;

export const getFocusState = query(['meta'], async (db): Promise<FocusState> =>
  v.parse(StoredSchema, await getMeta(db, KEY)),
);

async function setFocusState(writer: Writer, state: FocusState): Promise<void> {
  await setMeta(writer.db, KEY, JSON.stringify(state));
  writer.touch('meta');
}

/** Ends the running Focus, if there is one, and records it. */
export async function endFocus(
  writer: Writer,
  now: number,
  by: 'stop' | 'chapterEnd' = 'stop',
): Promise<void> {
  const focus = await getFocusState(writer.db);
  if (focus.status !== 'running') return;
  const { id, bookId, plannedMinutes, startedAt: start, absences, paper } = focus;
  const end = creditedUntil(focus, now, await getLastTurnOn(writer.db, writer.deviceId, focus.endsAt));
  const attention = absences && attentionOf(absences, start, end);
  const slices = addTime([], start, end);
  await writer.put('focusSession', id, { bookId, start, end, plannedMinutes, slices, attention });
  if (paper) await setPageQuestion(writer, { id, bookId, start, end });

  const minutes = Math.round((end - start) / MINUTE_MS);
  const stopped = by === 'stop' && !isOver(focus, now);
  if (stopped && minutes === 0) return setFocusState(writer, IDLE);
  const pages = Math.max(0, (await getPagesReadOn(writer.db, writer.deviceId)) - focus.pagesBefore);
  await setFocusState(writer, {
    status: 'ended',
    minutes,
    pages: paper ? null : pages,
    stopped,
    attention: attention && {
      minutes: Math.round(msWithBook(attention) / MINUTE_MS),
      timesLeft: attention.timesLeft,
    },
    endedWhileReading: plannedMinutes !== null && !stopped && absences !== null && !isAway(absences),
  });
}

export async function endFocusIfOver(writer: Writer, now: number): Promise<void> {
  const focus = await getFocusState(writer.db);
  if (focus.status === 'running' && isOver(focus, now)) await endFocus(writer, now);
}

/** A Focus that is running goes on as it is, so that a second tap or a reminder never replaces it. */
export async function startFocus(writer: Writer, plan: FocusPlan, now: number): Promise<void> {
  await endFocusIfOver(writer, now);
  if ((await getFocusState(writer.db)).status === 'running') return;
  if (plan.paper) await markOpened(writer, plan.bookId, now);
  await setFocusState(writer, beginFocus(plan, now, await getPagesReadOn(writer.db, writer.deviceId)));
  await noteStillThere(writer, now);
}

async function setWithBook(writer: Writer, withBook: boolean, time: number): Promise<void> {
  const focus = await getFocusState(writer.db);
  if (focus.status !== 'running' || focus.paper || !focus.absences) return;
  if (isAway(focus.absences) !== withBook) return;
  const absences = (withBook ? afterReturning : afterLeaving)(focus.absences, time);
  await setFocusState(writer, { ...focus, absences });
  await noteStillThere(writer, time);
}

/** The reader has left the book, or is back with it. */
export async function notePresence(writer: Writer, withBook: boolean, now: number): Promise<void> {
  await endFocusIfOver(writer, now);
  await setWithBook(writer, withBook, now);
}

/** A killed app can't say that the reader left, so a running one keeps saying that they have not. */
export const noteStillThere = (writer: Writer, now: number): Promise<void> =>
  setMeta(writer.db, SEEN_KEY, String(now));

/** At a launch: the reader has been away since the app died, which is taken to be as late as it can have been. */
export async function noteAppWasClosed(writer: Writer, now: number): Promise<void> {
  const seenAt = Number(await getMeta(writer.db, SEEN_KEY));
  await setWithBook(writer, false, Math.min(now, seenAt + SEEN_EVERY_MS));
}

export async function dismissOutcome(writer: Writer): Promise<void> {
  if ((await getFocusState(writer.db)).status === 'ended') await setFocusState(writer, IDLE);
}
