import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import { changeAppearance, getAppearanceChanges, resetAppearance } from '@/data/settings/appearance';
import { AppearanceSchema, DEFAULT_APPEARANCE, type Appearance } from '@/domain/appearance';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { usePalette } from '@/ui';
import { useLive, useSave } from '../live';

const DEFAULTS = 'default';
/** By book. A size that suits a phone does not suit a desk, so it stays on the device. */
const textSizes = deviceSetting('textSizes', v.record(v.string(), AppearanceSchema.entries.size), {});
/** By book, for the same reason. A book is listed once its reader has been offered the text view. */
const textViews = deviceSetting('textViews', v.record(v.string(), v.boolean()), {});

/** On a screen whose short side is under this, a page's margins are cropped until the reader says otherwise. */
const PHONE_SIDE = 600;

const ALWAYS_GLOBAL = ['theme'];
const ALWAYS_PER_BOOK = ['originalColours', 'cropMargins'];

export interface AppearanceControl {
  appearance: Appearance;
  /** Whether the book has a look of its own. */
  overridden: boolean;
  /** Whether the text view was ever offered or switched for this book on this device. */
  hasChosenView: boolean;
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
  const textView = useDeviceSetting(textViews)[bookId ?? DEFAULTS];
  const { width, height } = useWindowDimensions();
  const cropMargins = Math.min(width, height) < PHONE_SIDE;

  return useMemo(() => {
    if (!defaults || !own) return undefined;
    const { [bookId ?? DEFAULTS]: ownSize, ...otherSizes } = sizes;
    const overrides = Object.keys(own).filter((field) => !ALWAYS_PER_BOOK.includes(field));
    const size = ownSize ?? sizes[DEFAULTS] ?? DEFAULT_APPEARANCE.size;
    return {
      appearance: {
        ...DEFAULT_APPEARANCE,
        theme: dark ? 'night' : 'paper',
        cropMargins,
        ...defaults,
        ...own,
        size,
        textView: textView ?? false,
      },
      hasChosenView: textView !== undefined,
      overridden: bookId !== null && (overrides.length > 0 || ownSize !== undefined),
      change({ size: newSize, textView: newView, ...changes }, onlyThisBook) {
        if (newView !== undefined && bookId) textViews.set({ ...textViews.get(), [bookId]: newView });
        if (newSize !== undefined)
          textSizes.set({ ...sizes, [(onlyThisBook && bookId) || DEFAULTS]: newSize });
        if (Object.keys(changes).length === 0) return;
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
  }, [bookId, dark, defaults, own, sizes, textView, cropMargins, save]);
}
