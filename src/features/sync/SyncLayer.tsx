import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { dismissRevival, getRevivedBooks } from '@/data/sync/revival';
import { useTranslation } from '@/i18n';
import { Banner, Floating } from '@/ui';
import { useLive, useSave } from '../live';
import { getRecovery } from './storage/recovery';
import { RecoverySheet } from './storage/RecoverySheet';
import { StrayFilesBanner } from './storage/StrayFiles';
import { useUpkeep } from './storage/use-upkeep';
import { useSyncRunner } from './use-sync-runner';

/** Says why a deleted book is back, one book at a time. */
function RevivalBanner(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [book] = useLive(getRevivedBooks) ?? [];
  if (!book) return null;
  return (
    <Banner
      floating
      glyph={Undo2}
      title={t('sync.revived.title', { title: book.title })}
      message={t(book.byHighlight ? 'sync.revived.byHighlight' : 'sync.revived.byOther')}
      onDismiss={() => save((writer) => dismissRevival(writer, book.id))}
    />
  );
}

export function SyncLayer(): ReactNode {
  useSyncRunner();
  useUpkeep();
  const recovery = useLive(getRecovery);
  if (recovery) return <RecoverySheet copiedAt={recovery.copiedAt} />;
  return (
    <Floating>
      <RevivalBanner />
      <StrayFilesBanner />
    </Floating>
  );
}
