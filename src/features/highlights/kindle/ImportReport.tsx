import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileInput from 'lucide-react-native/icons/file-input';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_CLIPPINGS_MEGABYTES } from '@/domain/clippings';
import { useTranslation } from '@/i18n';
import { Banner, ProgressBar, space } from '@/ui';
import { NO_IMPORT, useClippingsImport, type Report } from './import-clippings';

const NAMED_TITLES = 3;
const COUNTS = ['updated', 'known', 'fileless', 'unplaced', 'bookmarks', 'limited', 'unreadable'] as const;

function linesOf(report: Report, t: TFunction): string[] {
  const { filelessTitles } = report;
  const titles =
    filelessTitles.slice(0, NAMED_TITLES).join('; ') + (filelessTitles.length > NAMED_TITLES ? '; …' : '');
  return COUNTS.filter((name) => report[name] > 0).map((name) =>
    t(`highlights.kindle.${name}`, { count: report[name], titles }),
  );
}

/** How far an import of clippings is, and then what it did. */
export function ImportReport(): ReactNode {
  const { t } = useTranslation();
  const { share, report, problem } = useClippingsImport();
  if (share === null && !report && !problem) return null;
  const dismiss = () => useClippingsImport.setState(NO_IMPORT);
  return (
    <View style={{ marginTop: space.s }}>
      {share !== null && (
        <Banner glyph={FileInput} title={t('highlights.kindle.running')}>
          <ProgressBar label={t('highlights.kindle.running')} share={share} />
        </Banner>
      )}
      {report && (
        <Banner
          testID="clippings-report"
          glyph={FileInput}
          title={
            report.added > 0
              ? t('highlights.kindle.added', { count: report.added })
              : t('highlights.kindle.nothingNew')
          }
          message={linesOf(report, t).join('\n')}
          onDismiss={dismiss}
        />
      )}
      {problem && (
        <Banner
          problem
          testID="import-error"
          glyph={CircleAlert}
          title={t('highlights.kindle.problemTitle')}
          message={t(`highlights.kindle.problems.${problem}`, { megabytes: MAX_CLIPPINGS_MEGABYTES })}
          onDismiss={dismiss}
        />
      )}
    </View>
  );
}
