import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Row, space, Text } from '@/ui';
import { FileRows } from './FileRows';
import { reasonText } from './reason-text';
import { useSync } from './state';

const MAX_FAILED_ROWS = 30;
const MAX_WAITING_ROWS = 5;

/** How far sync is, and why it is no further. */
export function StatusRows(): ReactNode {
  const { t } = useTranslation();
  const { status, runner } = useSync();
  const { state, problem } = status ?? { state: status === null ? 'off' : 'syncing' };
  const trouble = problem ? reasonText(problem) : state === 'partial' && t('sync.partial');
  return (
    <>
      <Row
        label={t('sync.statusLabel')}
        trailing={
          <Text
            variant="label"
            tone={trouble ? 'danger' : 'quiet'}
            testID="sync-status"
            aria-live="polite"
            style={{ flexShrink: 1, textAlign: 'right' }}
          >
            {t(`sync.status.${state}`)}
          </Text>
        }
      />
      {trouble && (
        <Text variant="small" tone="quiet" style={{ paddingHorizontal: space.l, paddingBottom: space.m }}>
          {trouble}
        </Text>
      )}
      {problem?.reason === 'damagedLog' && (
        <Row
          glyph={SkipForward}
          label={t('sync.skip')}
          onPress={() => runner?.syncNow({ skipDamaged: true })}
        />
      )}
    </>
  );
}

/** The title of each book that has failed or is waiting. */
export function PendingFileRows(): ReactNode {
  const { t } = useTranslation();
  const files = useSync((state) => state.status?.files) ?? [];
  return (
    <>
      <FileRows
        files={files.filter(({ failure }) => failure)}
        explain={({ failure }) => (failure ? reasonText(failure) : '')}
        limit={MAX_FAILED_ROWS}
      />
      <FileRows
        files={files.filter(({ failure }) => !failure)}
        explain={({ direction }) => t(`sync.files.${direction}`)}
        limit={MAX_WAITING_ROWS}
      />
    </>
  );
}
