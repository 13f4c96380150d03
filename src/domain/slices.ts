import * as v from 'valibot';
import { dayOf } from './calendar';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Pages and time within one local hour, as the clock showed it then, so that travel never shifts history. */
export const SliceSchema = v.object({
  day: v.pipe(v.string(), v.isoDate()),
  hour: count,
  pages: count,
  ms: count,
});
export type Slice = v.InferOutput<typeof SliceSchema>;

function add(slices: Slice[], time: number, pages: number, ms: number): Slice[] {
  const day = dayOf(time);
  const hour = new Date(time).getHours();
  const known = slices.find((slice) => slice.day === day && slice.hour === hour);
  if (!known) return [...slices, { day, hour, pages, ms }];
  return slices.map((slice) =>
    slice === known ? { day, hour, pages: slice.pages + pages, ms: slice.ms + ms } : slice,
  );
}

export const addPages = (slices: Slice[], time: number, pages: number): Slice[] =>
  add(slices, time, pages, 0);

/** Adds the time from `start` to `end`, split at every full local hour. */
export function addTime(slices: Slice[], start: number, end: number): Slice[] {
  let result = slices;
  for (let time = Math.round(start); time < Math.round(end);) {
    const date = new Date(time);
    const intoHour = date.getMinutes() * MINUTE_MS + date.getSeconds() * SECOND_MS + date.getMilliseconds();
    const ms = Math.min(HOUR_MS - intoHour, Math.round(end) - time);
    result = add(result, time, 0, ms);
    time += ms;
  }
  return result;
}
