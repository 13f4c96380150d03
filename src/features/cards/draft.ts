import * as v from 'valibot';
import { CardDesignSchema, PRESETS } from '@/domain/card';
import { deviceSetting } from '@/platform/device-settings';
import { navigation } from '../routes';

/** The quote is kept here and not in the URL, which would put a book's text into the browser's history. */
export const quoteDraft = deviceSetting('card.quote', v.object({ text: v.string(), bookId: v.string() }), {
  text: '',
  bookId: '',
});
export const cardDesign = deviceSetting('card.design', CardDesignSchema, {
  ...PRESETS.page,
  shape: 'square',
});

export function openCardEditor(quote: { text: string; bookId: string }): void {
  quoteDraft.set(quote);
  navigation.navigate('Card');
}
