import { useEffect } from 'react';
import * as v from 'valibot';
import { FocusMinutesSchema } from '@/domain/focus';
import type { ScreenProps } from '../feature';
import { reportFailedSave, useStore } from '../live';
import { openTab } from '../routes';
import { readWithFocus } from './start';

const MinutesSchema = v.fallback(
  v.optional(v.pipe(v.string(), v.transform(Number), FocusMinutesSchema)),
  undefined,
);

/** The link of the widget and the shortcut. It leaves the history at once, so going back starts nothing. */
export function StartScreen({ route }: ScreenProps<'Focus'>): null {
  const store = useStore();
  const minutes = v.parse(MinutesSchema, route.params?.minutes);
  useEffect(() => {
    // At a launch, this runs just before the navigator is ready.
    void store.ready
      .then(() => {
        openTab('Library');
        return readWithFocus(store, minutes);
      })
      .catch(reportFailedSave);
  }, [store, minutes]);
  return null;
}
