import { findHighlights } from '@/data/highlights/highlights';
import { NO_LIMIT } from '@/data/library/lists';
import { highlightsMarkdown } from '@/domain/highlights-markdown';
import { useTranslation } from '@/i18n';
import { exportFile } from '@/platform/export-file';
import { reportFailedSave, useStore } from '../live';
import { useLabelName } from './labels';

/** Exports one book's highlights, or with null all of them. */
export function useExport(): (bookId: string | null) => void {
  const { t } = useTranslation();
  const { db } = useStore();
  const nameOf = useLabelName();

  async function write(bookId: string | null): Promise<void> {
    const found = await findHighlights(db, { words: '', labelId: null, bookId }, NO_LIMIT);
    const markdown = highlightsMarkdown(
      found.map((entry) => ({
        ...entry,
        caption: `${t('reader.page', { page: entry.page })} · ${nameOf(entry.labelId)}`,
      })),
    );
    await exportFile({
      name: `${(bookId && found[0]?.title) || t('shell.highlights')}.md`,
      type: 'text/markdown',
      content: new TextEncoder().encode(markdown),
    });
  }
  return (bookId) => void write(bookId).catch(reportFailedSave);
}
