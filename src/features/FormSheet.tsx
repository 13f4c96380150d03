import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Confirm, Sheet } from '@/ui';

interface FormSheetProps {
  title: string;
  /** Something has been typed that closing would lose. */
  changed: boolean;
  onSave(): void;
  onClose(): void;
  children: ReactNode;
}

/** Fields with a Save button. It asks before it drops what was typed. */
export function FormSheet({ title, changed, onSave, onClose, children }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={changed ? () => setAsking(true) : onClose}
      footer={<Button kind="primary" label={t('common.save')} onPress={onSave} />}
    >
      {children}
      {asking && (
        <Confirm
          title={t('library.discard.title')}
          message={t('library.discard.body')}
          action={t('library.discard.action')}
          onConfirm={onClose}
          onCancel={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}

/** A typed number from 1 to `max`, with or without a thousands mark. Null for anything else. */
export function wholeNumberUpTo(typed: string, max: number): number | null {
  const digits = typed.trim().replace(/^(\d{1,3})[.,\s](\d{3})$/, '$1$2');
  return /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= max ? Number(digits) : null;
}
