/** What a Focus notices: when the reader was away from the book, and how long they stayed with it. */
import * as v from 'valibot';
import { SECOND_MS } from './duration';
import { addTime, SliceSchema } from './slices';

/** Looking away for this long or less is not leaving. */
const GLANCE_MS = 10 * SECOND_MS;

/** `to` is null for as long as the reader is still away. */
export const AbsenceSchema = v.object({ from: v.number(), to: v.nullable(v.number()) });
export type Absence = v.InferOutput<typeof AbsenceSchema>;

export const AttentionSchema = v.object({
  /** The time with the book. */
  slices: v.array(SliceSchema),
  timesLeft: v.number(),
  /** The longest unbroken stretch. */
  longestMs: v.number(),
});
export type Attention = v.InferOutput<typeof AttentionSchema>;

export const isAway = (absences: Absence[]): boolean => absences.at(-1)?.to === null;

export const afterLeaving = (absences: Absence[], now: number): Absence[] =>
  isAway(absences) ? absences : [...absences, { from: now, to: null }];

const isLeaving = (from: number, to: number): boolean => to - from > GLANCE_MS;

export const afterReturning = (absences: Absence[], now: number): Absence[] =>
  absences.map(({ from, to }) => ({ from, to: to ?? now })).filter(({ from, to }) => isLeaving(from, to));

/** Only what lies between `start` and `end` counts, of an absence too. */
export function attentionOf(absences: Absence[], start: number, end: number): Attention {
  const stretches: [from: number, to: number][] = [];
  let back = start;
  for (const absence of absences) {
    const [from, to] = [Math.max(back, absence.from), Math.min(end, absence.to ?? end)];
    if (!isLeaving(from, to)) continue;
    stretches.push([back, from]);
    back = to;
  }
  stretches.push([back, end]);
  return {
    slices: stretches.reduce<Attention['slices']>((slices, [from, to]) => addTime(slices, from, to), []),
    timesLeft: stretches.length - 1,
    longestMs: Math.max(...stretches.map(([from, to]) => to - from)),
  };
}

export const msWithBook = ({ slices }: Attention): number => slices.reduce((sum, { ms }) => sum + ms, 0);
