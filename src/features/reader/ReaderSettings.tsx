import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Section } from '@/ui';
import { ReadingDefaultsRow } from '../appearance';
import { DictionariesRow } from '../dictionary';
import { ShortcutsRow } from './Shortcuts';

export function ReaderSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('reader.appearance.settings')}>
      <ReadingDefaultsRow />
      <DictionariesRow />
      <ShortcutsRow />
    </Section>
  );
}
