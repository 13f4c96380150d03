import { useMemo } from 'react';
import * as v from 'valibot';
import { changeAppearance, getAppearanceChanges, resetAppearance } from '@/data/settings/appearance';
import { AppearanceSchema, DEFAULT_APPEARANCE, type Appearance } from '@/domain/appearance';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { usePalette } from '@/ui';
import { useLive, useSave } from '../live';

const DEFAULTS = 'default';
/** By book. A size that suits a phone does not suit a desk, so it stays on the device. */
const textSizes = deviceSetting('textSizes', v.record(v.string(), AppearanceSchema.entries.size), {});

const ALWAYS_GLOBAL = ['theme'];
const ALWAYS_PER_BOOK = ['originalColours', 'cropMargins'];

export interface AppearanceControl {
  appearance: Appearance;
  /** Whether the book has a look of its own. */
  overridden: boolean;
  change(changes: Partial<Appearance>, onlyThisBook: boolean): void;
  /** Gives the book the default look again. */
  reset(): void;
}

/** A book's appearance, or with null the defaults. Undefined while it loads. */
export function useAppearance(bookId: string | null): AppearanceControl | undefined {
  const save = useSave();
  const { dark } = usePalette();
  const defaults = useLive(getAppearanceChanges, null);
  const own = useLive(getAppearanceChanges, bookId);
  const sizes = useDeviceSetting(textSizes);

  return useMemo(() => {
    if (!defaults || !own) return undefined;
    const { [bookId ?? DEFAULTS]: ownSize, ...otherSizes } = sizes;
    const overrides = Object.keys(own).filter((field) => !ALWAYS_PER_BOOK.includes(field));
    const size = ownSize ?? sizes[DEFAULTS] ?? DEFAULT_APPEARANCE.size;
    return {
      appearance: { ...DEFAULT_APPEARANCE, theme: dark ? 'night' : 'paper', ...defaults, ...own, size },
      overridden: bookId !== null && (overrides.length > 0 || ownSize !== undefined),
      change({ size: newSize, ...changes }, onlyThisBook) {
        if (newSize !== undefined)
          textSizes.set({ ...sizes, [(onlyThisBook && bookId) || DEFAULTS]: newSize });
        void save(async (writer) => {
          for (const [field, value] of Object.entries(changes)) {
            const perBook =
              ALWAYS_PER_BOOK.includes(field) || (onlyThisBook && !ALWAYS_GLOBAL.includes(field));
            await changeAppearance(writer, perBook ? bookId : null, { [field]: value });
          }
        });
      },
      reset() {
        if (!bookId) return;
        textSizes.set(otherSizes);
        void save((writer) => resetAppearance(writer, bookId, overrides));
      },
    };
  }, [bookId, dark, defaults, own, sizes, save]);
}
