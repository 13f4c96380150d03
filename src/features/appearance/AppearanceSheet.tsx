import { useState, type ReactNode } from 'react';
import type { Abilities } from '@protocol';
import type { Appearance } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { Card, Section, Sheet, SwitchRow } from '@/ui';
import { BedLightControls } from './BedLight';
import { PageControls, Switches, Themes } from './Controls';
import type { AppearanceControl } from './use-appearance';

interface AppearanceSheetProps {
  abilities: Abilities;
  control: AppearanceControl;
  onClose(): void;
}

export function AppearanceSheet({ abilities, control, onClose }: AppearanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [onlyThisBook, setOnlyThisBook] = useState(control.overridden);
  const { appearance } = control;
  const onChange = (changes: Partial<Appearance>) => control.change(changes, onlyThisBook);
  const ofThisBook = [
    ...(abilities.hasTextView ? (['textView'] as const) : []),
    ...(abilities.adjustsPages ? (['cropMargins', 'originalColours'] as const) : []),
  ];
  return (
    <Sheet seeThrough title={t('reader.appearance.title')} onClose={onClose}>
      <Themes appearance={appearance} onChange={onChange} />
      {ofThisBook.length > 0 && <Switches fields={ofThisBook} appearance={appearance} onChange={onChange} />}
      <Card>
        <SwitchRow
          label={t('reader.appearance.onlyThisBook')}
          detail={t(
            onlyThisBook ? 'reader.appearance.belowForThisBook' : 'reader.appearance.belowForAllBooks',
          )}
          on={onlyThisBook}
          onChange={(on) => {
            setOnlyThisBook(on);
            if (!on) control.reset();
          }}
        />
      </Card>
      <PageControls reflows={abilities.reflows} appearance={appearance} onChange={onChange} />
      <Section padded title={t('reader.appearance.bed')} note={t('reader.appearance.onThisDevice')}>
        <BedLightControls />
      </Section>
    </Sheet>
  );
}
