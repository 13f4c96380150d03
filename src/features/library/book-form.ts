/** A book's details as the text of a form, and back. */
import type { Fields } from '@/data/schema';
import { MAX_DESCRIPTION_CHARS, MAX_PAPER_PAGES } from '@/domain/book';
import { numberInSeries } from '@/domain/book-names';
import { i18n } from '@/i18n';
import { wholeNumberUpTo } from '../FormSheet';

export const FORM_FIELDS = [
  'title',
  'author',
  'paperPages',
  'series',
  'seriesNumber',
  'titleSort',
  'authorSort',
  'subjects',
  'description',
] as const;
export type FormField = (typeof FORM_FIELDS)[number];
export type Form = Record<FormField, string>;
type Details = Pick<Fields<'book'>, FormField>;

export const formOf = (book: Partial<Details>): Form =>
  Object.fromEntries(FORM_FIELDS.map((field) => [field, [book[field] ?? ''].flat().join('\n')])) as Form;

export function detailsOf(form: Form): Details {
  const series = form.series.trim();
  return {
    title: form.title.trim(),
    author: form.author.trim(),
    paperPages: wholeNumberUpTo(form.paperPages, MAX_PAPER_PAGES),
    series,
    seriesNumber: series ? numberInSeries(form.seriesNumber) : null,
    titleSort: form.titleSort.trim(),
    authorSort: form.authorSort.trim(),
    subjects: [...new Set(form.subjects.split('\n').map((subject) => subject.trim()))].filter(Boolean),
    description: form.description.trim(),
  };
}

/** Only what the reader changed, so that the rest does not overwrite what has arrived meanwhile. */
export function changesOf(form: Form, before: Form): Partial<Details> {
  const changed = (field: FormField) => form[field].trim() !== before[field].trim();
  const details = Object.entries(detailsOf(form)).filter(([field]) => changed(field as FormField));
  return {
    // A sort name that is left as it was belongs to the old name.
    ...(changed('title') && { titleSort: '' }),
    ...(changed('author') && { authorSort: '' }),
    ...Object.fromEntries(details),
  };
}

export function errorsOf(form: Form, { needsPages }: { needsPages: boolean }): Partial<Form> {
  const { title, paperPages, series, description } = detailsOf(form);
  const number = form.seriesNumber.trim();
  return {
    ...(!title && { title: i18n.t('library.detail.needsTitle') }),
    ...(!paperPages &&
      (needsPages || form.paperPages.trim()) && {
        paperPages: i18n.t('library.paper.pageRule', { max: MAX_PAPER_PAGES }),
      }),
    ...(series &&
      number &&
      !/^\d{1,6}([.,]\d+)?$/.test(number) && { seriesNumber: i18n.t('library.detail.numberRule') }),
    ...(description.length > MAX_DESCRIPTION_CHARS && {
      description: i18n.t('library.detail.tooLong', { max: MAX_DESCRIPTION_CHARS }),
    }),
  };
}
