import { findHighlights, type HighlightFilter, type ListedHighlight } from '@/data/highlights/search';
import { NO_LIMIT } from '@/data/library/lists';
import { highlightsMarkdown } from '@/domain/highlights-markdown';
import { useTranslation } from '@/i18n';
import { exportFile } from '@/platform/export-file';
import { sentenceOf } from '../dictionary';
import { reportFailedSave, useStore } from '../live';
import { placeOf } from './caption';
import { useLabelName } from './labels';
import { useNoteDrafts } from './note-drafts';

/** A kept word is quoted in its sentence, with its meaning above the note. */
function wordsOf(highlight: ListedHighlight): { text: string; note: string } {
  const note = useNoteDrafts.getState()[highlight.id]?.typed ?? highlight.note;
  if (!highlight.meaning) return { text: highlight.text, note };
  const { before, text, after } = sentenceOf(highlight);
  return { text: before + text + after, note: `${text}: ${highlight.meaning}\n${note}` };
}

/** Exports all the highlights that pass a filter. */
export function useExport(): (filter: HighlightFilter) => void {
  const { t } = useTranslation();
  const { db } = useStore();
  const nameOf = useLabelName();

  async function write(filter: HighlightFilter): Promise<void> {
    const found = await findHighlights(db, filter, NO_LIMIT);
    const markdown = highlightsMarkdown(
      found.map((entry) => ({
        ...entry,
        ...wordsOf(entry),
        caption: [placeOf(entry, t), nameOf(entry.labelId)].filter(Boolean).join(' · '),
      })),
    );
    await exportFile({
      name: `${(filter.bookId && found[0]?.title) || t('shell.highlights')}.md`,
      type: 'text/markdown',
      content: new TextEncoder().encode(markdown),
    });
  }
  return (filter) => void write(filter).catch(reportFailedSave);
}
