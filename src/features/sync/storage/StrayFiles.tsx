import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { Store } from '@/data/store';
import { i18n, useTranslation } from '@/i18n';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { files } from '@/platform/files';
import { Banner, Button, Row } from '@/ui';
import { importFiles } from '../../importing';
import { reportFailedSave, useStore } from '../../live';
import { useStrayFiles } from './use-upkeep';

/** The banner is shown once for a file. The row in Settings stays. */
const mentioned = deviceSetting('strayFilesMentioned', v.array(v.string()), []);

export const markStrayFilesMentioned = (): void => mentioned.set(useStrayFiles.getState().paths);

/** A file is named by its hash, so one without a title of its own gets a number. */
async function addStrayFiles(store: Store, paths: string[]): Promise<void> {
  markStrayFilesMentioned();
  useStrayFiles.setState({ paths: [] });
  const urls = await Promise.all(paths.map((path) => files.url(path)));
  const name = (index: number) => i18n.t('sync.stray.name', { number: index + 1 });
  importFiles(
    store,
    urls.flatMap((url, index) => (url ? { url, name: name(index) } : [])),
  );
}

export function StrayFilesRow({ onAdd }: { onAdd?(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { paths } = useStrayFiles();
  if (paths.length === 0) return null;
  return (
    <Row
      glyph={FilePlus}
      label={t('sync.stray.add', { count: paths.length })}
      detail={t('sync.stray.help')}
      onPress={() => addStrayFiles(store, paths).then(onAdd).catch(reportFailedSave)}
    />
  );
}

export function StrayFilesBanner(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { paths } = useStrayFiles();
  const known = useDeviceSetting(mentioned);
  if (paths.every((path) => known.includes(path))) return null;
  const count = paths.length;
  return (
    <Banner
      floating
      glyph={FilePlus}
      title={t('sync.stray.title', { count })}
      message={t('sync.stray.why')}
      onDismiss={markStrayFilesMentioned}
    >
      <Button
        label={t('sync.stray.add', { count })}
        onPress={() => addStrayFiles(store, paths).catch(reportFailedSave)}
      />
    </Banner>
  );
}
