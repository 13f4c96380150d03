import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Row, Text } from '@/ui';
import { FileRows } from './FileRows';
import { reasonText } from './reason-text';
import { useSync } from './state';

const MAX_FAILED_ROWS = 30;
const MAX_WAITING_ROWS = 5;

/** How far sync is, with the title of each book that has failed or is waiting. */
export function StatusRows(): ReactNode {
  const { t } = useTranslation();
  const { status, runner } = useSync();
  const { state, problem, files } = status ?? { state: status === null ? 'off' : 'syncing', files: [] };
  return (
    <>
      <Row
        label={t('sync.statusLabel')}
        detail={problem ? reasonText(problem) : state === 'partial' ? t('sync.partial') : undefined}
        trailing={
          <Text
            variant="label"
            tone={state === 'paused' || state === 'partial' ? 'danger' : 'quiet'}
            testID="sync-status"
            aria-live="polite"
          >
            {t(`sync.status.${state}`)}
          </Text>
        }
      />
      {problem?.reason === 'damagedLog' && (
        <Row
          glyph={SkipForward}
          label={t('sync.skip')}
          onPress={() => runner?.syncNow({ skipDamaged: true })}
        />
      )}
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
