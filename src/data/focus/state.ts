/** The Focus of this device. It is in the database, so that its end and its record are one transaction. */
import * as v from 'valibot';
import { MINUTE_MS } from '@/domain/duration';
import {
  beginFocus,
  creditedUntil,
  FocusStateSchema,
  isOver,
  type FocusPlan,
  type FocusState,
} from '@/domain/focus';
import { addTime } from '@/domain/slices';
import { getMeta, setMeta } from '../meta';
import { query } from '../query';
import { getLastTurnOn, getPagesReadOn } from '../stats/sessions';
import type { Writer } from '../writer';

const KEY = 'focus';
const IDLE: FocusState = { status: 'idle' };
const StoredSchema = v.fallback(v.pipe(v.string(), v.parseJson(), FocusStateSchema), IDLE);

export const getFocusState = query(['meta'], async (db): Promise<FocusState> =>
  v.parse(StoredSchema, await getMeta(db, KEY)),
);

async function setFocusState(writer: Writer, state: FocusState): Promise<void> {
  await setMeta(writer.db, KEY, JSON.stringify(state));
  writer.touch('meta');
}

/** Ends the running Focus, if there is one, and records it. */
export async function endFocus(writer: Writer, now: number): Promise<void> {
  const focus = await getFocusState(writer.db);
  if (focus.status !== 'running') return;
  const { bookId, plannedMinutes, startedAt: start } = focus;
  const end = creditedUntil(focus, now, await getLastTurnOn(writer.db, writer.deviceId, focus.endsAt));
  const slices = addTime([], start, end);
  await writer.put('focusSession', focus.id, { bookId, start, end, plannedMinutes, slices });

  const minutes = Math.round((end - start) / MINUTE_MS);
  const pages = Math.max(0, (await getPagesReadOn(writer.db, writer.deviceId)) - focus.pagesBefore);
  const stopped = !isOver(focus, now);
  const worthTelling = !stopped || minutes > 0;
  await setFocusState(writer, worthTelling ? { status: 'ended', minutes, pages, stopped } : IDLE);
}

export async function endFocusIfOver(writer: Writer, now: number): Promise<void> {
  const focus = await getFocusState(writer.db);
  if (focus.status === 'running' && isOver(focus, now)) await endFocus(writer, now);
}

export async function startFocus(writer: Writer, plan: FocusPlan, now: number): Promise<void> {
  await endFocus(writer, now);
  await setFocusState(writer, beginFocus(plan, now, await getPagesReadOn(writer.db, writer.deviceId)));
}

export async function dismissOutcome(writer: Writer): Promise<void> {
  if ((await getFocusState(writer.db)).status === 'ended') await setFocusState(writer, IDLE);
}
