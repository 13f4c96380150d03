import BookCheck from 'lucide-react-native/icons/book-check';
import History from 'lucide-react-native/icons/history';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { useTranslation } from '@/i18n';
import { Banner, Button, Floating, Text } from '@/ui';
import { FocusSummary } from '../focus';
import type { Reading } from './reading';
import { TOOLBAR_HEIGHT } from './Toolbar';

interface NoticesProps {
  book: Book;
  reading: Reading;
  /** The toolbar is out, and they stand above it. */
  lifted: boolean;
  children: ReactNode;
}

/** What floats over the foot of the page without taking it away. */
export function Notices({ book, reading, lifted, children }: NoticesProps): ReactNode {
  const { t } = useTranslation();
  const { place, offer, recap, offersFinish } = useStateOf(reading.state);
  const { setState } = reading.state;
  return (
    <Floating lift={lifted ? TOOLBAR_HEIGHT - 20 : -20}>
      {recap && (
        <Banner
          floating
          testID="recap"
          glyph={History}
          title={t('reader.recap')}
          onDismiss={() => setState({ recap: null })}
        >
          <Text variant="aside">{recap}</Text>
        </Banner>
      )}
      {offer && (
        <Banner
          floating
          glyph={MonitorSmartphone}
          title={t('reader.elsewhere.title', { page: offer.page })}
          onDismiss={() => reading.answerOffer(false)}
        >
          <Button label={t('reader.elsewhere.go')} onPress={() => reading.answerOffer(true)} />
        </Banner>
      )}
      {offersFinish && (
        <Banner
          floating
          glyph={BookCheck}
          title={t('reader.end.main')}
          onDismiss={() => setState({ offersFinish: false })}
        >
          <Button kind="primary" label={t('reader.end.finish')} onPress={() => reading.finish()} />
        </Banner>
      )}
      {place && <FocusSummary book={book} place={place} />}
      {children}
    </Floating>
  );
}
