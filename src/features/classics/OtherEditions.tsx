import { useState, type ReactNode } from 'react';
import { getClassicsOwned } from '@/data/library/lists';
import type { CatalogEntry } from '@/domain/catalog/entry';
import { useTranslation } from '@/i18n';
import { Row, Section } from '@/ui';
import { useLive } from '../live';
import { pushScreen } from './open';
import { useReadingTime } from './use-reading-time';

const SHOWN_AT_FIRST = 4;

export function OtherEditions({ editions }: { editions: CatalogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const timeOf = useReadingTime();
  const owned = useLive(getClassicsOwned);
  const [showsAll, setShowsAll] = useState(editions.length <= SHOWN_AT_FIRST + 1);
  if (editions.length === 0) return null;
  return (
    <Section title={t('classics.editions')}>
      {editions.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((edition) => (
        <Row
          key={edition.id}
          label={edition.title}
          detail={[
            t('classics.number', { id: edition.id }),
            timeOf(edition),
            owned?.[edition.id] && t('classics.owned'),
          ]
            .filter(Boolean)
            .join(' · ')}
          opens
          onPress={() => pushScreen('Classic', { id: String(edition.id) })}
        />
      ))}
      {!showsAll && <Row label={t('common.more')} tone="accent" onPress={() => setShowsAll(true)} />}
    </Section>
  );
}
