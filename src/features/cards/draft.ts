import * as v from 'valibot';
import { CardDesignSchema, PRESETS, withColour } from '@/domain/card';
import { deviceSetting } from '@/platform/device-settings';
import { navigation } from '../routes';

/** With a year, it is the picture of that year's books, and the text is its heading. */
const DraftSchema = v.object({ text: v.string(), bookId: v.string(), year: v.optional(v.number()) });
export type Draft = v.InferOutput<typeof DraftSchema>;

/** The quote is kept here and not in the URL, which would put a book's text into the browser's history. */
export const quoteDraft = deviceSetting('card.quote', DraftSchema, { text: '', bookId: '' });
export const cardDesign = deviceSetting(
  'card.design',
  v.pipe(
    CardDesignSchema,
    v.transform((design) => withColour(design, 'bg', design.bg)),
  ),
  { ...PRESETS.page, shape: 'square' },
);

export function openCardEditor(draft: Draft): void {
  quoteDraft.set(draft);
  navigation.navigate('Card');
}
