/** Merging gives the same result in any order, however often it is repeated. */
import type { StampedRecord } from './record';
import { covers, isEdit, latestOfEachDevice, type Stamp } from './stamp';

/** The later stamp wins, field by field. Gives `local` itself when the other brings nothing new. */
export function mergeFields(local: StampedRecord, other: StampedRecord): StampedRecord {
  const later = Object.entries(other.stamps).filter(([field, stamp]) => stamp > (local.stamps[field] ?? ''));
  if (later.length === 0) return local;
  return {
    ...local,
    fields: { ...local.fields, ...Object.fromEntries(later.map(([field]) => [field, other.fields[field]])) },
    stamps: { ...local.stamps, ...Object.fromEntries(later) },
  };
}

/** The notes that these versions of a highlight are or have replaced: the latest stamp of each device stands for all of its own. */
export function notesSeen(...versions: StampedRecord[]): Stamp[] {
  const stamps = versions.flatMap(({ fields, stamps: { note } }) => [
    ...(fields.noteReplaces as Stamp[]),
    ...(note ? [note] : []),
  ]);
  return latestOfEachDevice(stamps);
}

const hasSeenNote = (version: StampedRecord, { stamps: { note = '' } }: StampedRecord): boolean =>
  covers(notesSeen(version), note);

/** Whether one version is a deletion that was made unaware of the other's note. */
export function deletesUnseenNote(a: StampedRecord, b: StampedRecord): boolean {
  const [deletion, kept] = a.fields.deleted ? [a, b] : [b, a];
  return (
    Boolean(deletion.fields.deleted && !kept.fields.deleted && kept.fields.note) &&
    !hasSeenNote(deletion, kept) &&
    // Two devices that import a Kindle's note each give it a stamp of their own.
    (isEdit(kept.stamps.note ?? '') || kept.fields.note !== deletion.fields.note)
  );
}

/** Where two devices changed a note unaware of each other: the edit that keeps both texts. */
export function noteConflict(
  a: StampedRecord,
  b: StampedRecord,
): { note: string; noteReplaces: Stamp[] } | null {
  const [loser, winner] = (a.stamps.note ?? '') < (b.stamps.note ?? '') ? [a, b] : [b, a];
  if (hasSeenNote(winner, loser)) return null;
  const paragraphs = (record: StampedRecord) => String(record.fields.note).split('\n\n').filter(Boolean);
  // A note that nobody typed here is from a Kindle, and the other version may be that note with more words.
  const beyond = (version: StampedRecord, others: string[]) =>
    paragraphs(version).filter(
      (text) => isEdit(version.stamps.note ?? '') || !others.some((other) => other.includes(text)),
    );
  const missing = beyond(loser, paragraphs(winner)).filter((text) => !paragraphs(winner).includes(text));
  const kept = beyond(winner, missing);
  return missing.length > 0
    ? { note: [...kept, ...missing].join('\n\n'), noteReplaces: notesSeen(a, b) }
    : null;
}

/**
 * The order in which to merge many versions at once. An old conflict or deletion then arrives after what settled it,
 * and is not dealt with a second time.
 */
export function newestFirst(records: StampedRecord[]): StampedRecord[] {
  const latestOf = ({ stamps }: StampedRecord) => Object.values(stamps).reduce((a, b) => (a > b ? a : b), '');
  return records
    .map((record) => ({ record, stamp: latestOf(record) }))
    .sort((a, b) => Number(a.stamp < b.stamp) - Number(a.stamp > b.stamp))
    .map(({ record }) => record);
}
