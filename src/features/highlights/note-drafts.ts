/** Notes on their way from the keyboard to the database. One that can't be saved waits here, and is tried again. */
import * as v from 'valibot';
import { create } from 'zustand';
import { setNote } from '@/data/highlights/notes';
import type { Store } from '@/data/store';
import { MAX_NOTE_CHARS } from '@/domain/limits';
import { deviceSetting } from '@/platform/device-settings';

/** The longest that a keystroke waits to be saved, however steadily the reader types. */
const AUTOSAVE_MS = 300;

const DraftSchema = v.object({
  typed: v.string(),
  /** The stored note that the typing started from. */
  base: v.string(),
  /** Saving it has failed, or it is too long. */
  held: v.boolean(),
});
type Draft = v.InferOutput<typeof DraftSchema>;

/** Only held drafts outlive the app. A kill could leave any other behind what the database already has. */
const heldDrafts = deviceSetting('noteDrafts', v.record(v.string(), DraftSchema), {});

/** By the id of their highlight. */
export const useNoteDrafts = create<Record<string, Draft>>(() => heldDrafts.get());

/** Two devices' texts together may have taken a note past the limit, and it can still be shortened. */
export const isTooLong = ({ typed, base }: Pick<Draft, 'typed' | 'base'>): boolean =>
  typed.length > Math.max(MAX_NOTE_CHARS, base.length);

function setDraft(id: string, draft: Draft | null): void {
  const { [id]: before, ...others } = useNoteDrafts.getState();
  const drafts = draft ? { ...others, [id]: draft } : others;
  useNoteDrafts.setState(drafts, true);
  if (!before?.held && !draft?.held) return;
  try {
    heldDrafts.set(Object.fromEntries(Object.entries(drafts).filter(([, { held }]) => held)));
  } catch (error) {
    // The device's settings are full too. The draft stays in memory, and is shown as not saved.
    console.error(error);
  }
}

/** Gives the cause if it failed. */
async function saveDraft(store: Store, id: string): Promise<unknown> {
  const current = () => useNoteDrafts.getState()[id];
  const draft = current();
  if (!draft) return null;
  if (isTooLong(draft)) return (setDraft(id, { ...draft, held: true }), null);
  try {
    await store.write((writer) => setNote(writer, id, draft.typed, draft.base));
    const { typed } = current() ?? draft;
    setDraft(id, typed === draft.typed ? null : { typed, base: draft.typed, held: false });
    return null;
  } catch (error) {
    setDraft(id, { ...(current() ?? draft), held: true });
    return error;
  }
}

let saving: Promise<unknown> = Promise.resolve();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Saves every draft that can be saved. Resolves to the cause of a failure, or to null. */
export function saveNotes(store: Store): Promise<unknown> {
  clearTimeout(timer);
  timer = undefined;
  return (saving = saving.then(async () => {
    let failure: unknown = null;
    for (const id of Object.keys(useNoteDrafts.getState())) failure = (await saveDraft(store, id)) ?? failure;
    return failure;
  }));
}

/** `shown` is the note as it stood before this keystroke. */
export function typeNote(store: Store, id: string, typed: string, shown: string): void {
  setDraft(id, { base: shown, held: false, ...useNoteDrafts.getState()[id], typed });
  timer ??= setTimeout(() => saveNotes(store), AUTOSAVE_MS);
}
