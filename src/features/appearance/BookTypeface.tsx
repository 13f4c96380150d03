import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Section } from '@/ui';
import { TypefaceControls } from './Controls';
import { useAppearance } from './use-appearance';

export function BookTypeface({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const control = useAppearance(bookId);
  if (!control) return null;
  return (
    <Section padded title={t('reader.appearance.family')} note={t('reader.appearance.onlyThisBook')}>
      <TypefaceControls
        appearance={control.appearance}
        onChange={(changes) => control.change(changes, true)}
      />
      {control.overridden && <Button label={t('reader.appearance.useDefault')} onPress={control.reset} />}
    </Section>
  );
}
