import BookX from 'lucide-react-native/icons/book-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, ProgressBar } from '@/ui';
import { navigation } from '../routes';

export function Trouble({ message, onRetry }: { message: string; onRetry?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={BookX} title={t('reader.trouble.title')} message={message}>
      {onRetry && <Button kind="primary" label={t('common.retry')} onPress={onRetry} />}
      <Button label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function Fetching({ title, share }: { title: string; share: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={CloudDownload} title={t('reader.trouble.fetching')} message={title}>
      <ProgressBar label={t('reader.trouble.fetching')} share={share} />
      <Button kind="plain" label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
