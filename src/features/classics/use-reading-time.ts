import { getMsPerPage } from '@/data/stats/sessions';
import { pagesOf, type CatalogEntry } from '@/domain/catalog/entry';
import { roundedMinutes } from '@/domain/catalog/shelves';
import { DEFAULT_PAGE_MS, minutesFor } from '@/domain/pace';
import { useFormat, useTranslation } from '@/i18n';
import { useLive } from '../live';

/** The reader's own time for a page. */
export const usePageMs = (): number => useLive(getMsPerPage, 'flowing') ?? DEFAULT_PAGE_MS;

/** Gives a book's time in words, or null when its length is not known. */
export function useReadingTime(): (entry: CatalogEntry) => string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const pageMs = usePageMs();
  return (entry) => {
    const pages = pagesOf(entry);
    if (!pages) return null;
    const time = format.duration(roundedMinutes(minutesFor(pages, pageMs)));
    return entry.pages ? time : t('classics.roughly', { time });
  };
}
