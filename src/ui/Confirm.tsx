import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmProps {
  title: string;
  message: string;
  action: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that can't be undone. */
export function Confirm({ title, message, action, onConfirm, onCancel }: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button kind="danger" label={action} onPress={onConfirm} />
          <Button label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <Text tone="quiet">{message}</Text>
    </Sheet>
  );
}
