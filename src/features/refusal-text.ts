import type { Refusal } from '@protocol';
import { MAX_BOOK_ENTRIES, MAX_BOOK_MEGABYTES, MAX_UNPACKED_GIGABYTES } from '@/domain/limits';
import { i18n } from '@/i18n';

export type Failure = Refusal | 'storageFull' | 'unreadable' | 'interrupted' | 'declined' | 'noBooks';

export const refusalText = (failure: Failure): string =>
  i18n.t(`importing.refusals.${failure}`, {
    megabytes: MAX_BOOK_MEGABYTES,
    gigabytes: MAX_UNPACKED_GIGABYTES,
    entries: MAX_BOOK_ENTRIES,
  });
