import * as v from 'valibot';
import type { Book } from '@/data/library/books';
import { i18n } from '@/i18n';
import { deviceSetting } from '@/platform/device-settings';

export const rateSetting = deviceSetting('speechRate', v.number(), 1);
/** By language. */
export const voiceSetting = deviceSetting('speechVoices', v.record(v.string(), v.optional(v.string())), {});

export const spokenLanguageOf = (book: Book): string => book.language ?? i18n.language;
