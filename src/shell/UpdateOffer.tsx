import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from '@/features/live';
import { useTranslation } from '@/i18n';
import { watchForUpdate } from '@/platform/updates';
import { Banner, Button, Floating } from '@/ui';

/** Offers a new version of the web app. Left alone, it applies once the app has been closed. */
export function UpdateOffer({ hidden }: { hidden: boolean }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [update, setUpdate] = useState<{ restart(): void } | null>(null);
  useEffect(() => watchForUpdate((restart) => setUpdate({ restart })), []);
  if (!update || hidden) return null;

  return (
    <Floating>
      <Banner
        floating
        glyph={RefreshCw}
        title={t('shell.update.title')}
        message={t('shell.update.body')}
        onDismiss={() => setUpdate(null)}
      >
        {/* The empty write ends after every write before it. */}
        <Button
          label={t('shell.update.action')}
          onPress={() => store.write(async () => {}).then(update.restart)}
        />
      </Banner>
    </Floating>
  );
}
