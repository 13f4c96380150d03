import type { ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import { getPosition } from '@/data/reading/positions';
import { getReadings } from '@/data/reading/readings';
import { getBookTotals, getPace } from '@/data/stats/sessions';
import { MINUTE_MS } from '@/domain/duration';
import { finishDay, pagesLeft, progress } from '@/domain/pace';
import { useFormat, useTranslation } from '@/i18n';
import { Row, Section } from '@/ui';
import { useLive } from '../live';
import { useMinutesLeft } from '../stats';
import { useToday } from '../use-today';

export function BookFigures({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const page = Math.min(useLive(getPosition, book.id)?.page ?? 1, book.totalPages);
  const pace = useLive(getPace, book.id, today) ?? null;
  const totals = useLive(getBookTotals, book.id);
  const readings = useLive(getReadings, book.id);
  const minutesLeft = useMinutesLeft(book, page) ?? 0;
  const finished = book.status === 'finished';
  const ended = finished || book.status === 'setAside';
  const finish = finishDay(pagesLeft(page, book.mainEndPage), pace, today);
  const where = [
    t('library.detail.page', { page, total: book.totalPages }),
    ...(book.mainEndPage < book.totalPages ? [t('library.detail.mainEnd', { page: book.mainEndPage })] : []),
  ];

  return (
    <Section title={t('library.detail.reading')}>
      <Row
        label={t('library.progress')}
        detail={finished ? undefined : where.join('\n')}
        value={format.percent(finished ? 1 : progress(page, book.mainEndPage))}
      />
      <Row label={t('library.detail.timeSpent')} value={format.duration((totals?.ms ?? 0) / MINUTE_MS)} />
      {!ended && minutesLeft > 0 && (
        <Row label={t('library.detail.timeLeft')} value={format.duration(minutesLeft)} />
      )}
      {!ended && (
        <Row
          label={t('library.detail.pace')}
          value={
            pace
              ? t('library.detail.perDay', { count: Math.round(pace * 10) / 10 })
              : t('library.detail.noPace')
          }
        />
      )}
      {!ended && finish && <Row label={t('library.detail.finish')} value={format.date(finish, 'dayYear')} />}
      {readings?.map(
        ({ id, outcome, endDay, rating, closingLine }) =>
          outcome && (
            <Row
              key={id}
              label={t(`library.status.${outcome}`)}
              detail={
                [rating && t('library.detail.stars', { count: rating }), closingLine]
                  .filter(Boolean)
                  .join(' · ') || undefined
              }
              value={format.date(endDay ?? today, 'dayYear')}
            />
          ),
      )}
    </Section>
  );
}
