import * as v from 'valibot';
import { getCurrentBook } from '@/data/library/books';
import { getMeta, setMeta } from '@/data/meta';
import type { Store } from '@/data/store';
import { deviceSetting } from '@/platform/device-settings';

const KEY = 'onboarded';

/** Spares every later launch a query. A killed browser may lose it, so the database has it too. */
const onboardedSetting = deviceSetting(KEY, v.boolean(), false);

/** Someone who came in by sharing a book, and is reading it, goes back to that book. */
export async function needsOnboarding({ db }: Store): Promise<boolean> {
  return !onboardedSetting.get() && !(await getMeta(db, KEY)) && !(await getCurrentBook(db));
}

export async function markOnboarded(store: Store): Promise<void> {
  onboardedSetting.set(true);
  await store.write((writer) => setMeta(writer.db, KEY, 'yes'));
}
