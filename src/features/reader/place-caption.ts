import { labelOf, type PageLabels } from '@/domain/page-labels';
import { i18n } from '@/i18n';

/** "Page 40 · The chapter", with the number that is printed on the page. */
export const placeCaption = (labels: PageLabels, page: number, chapter: string | undefined): string =>
  [i18n.t('reader.page', { page: labelOf(labels, page) }), chapter].filter(Boolean).join(' · ');
