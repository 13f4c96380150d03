import { useState, type ReactNode } from 'react';
import type { BookFormat } from '@/domain/book';
import { useTranslation } from '@/i18n';
import { Card, Sheet, SwitchRow } from '@/ui';
import { AppearanceControls } from './Controls';
import type { AppearanceControl } from './use-appearance';

interface AppearanceSheetProps {
  format: BookFormat;
  control: AppearanceControl;
  onClose(): void;
}

export function AppearanceSheet({ format, control, onClose }: AppearanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [onlyThisBook, setOnlyThisBook] = useState(control.overridden);
  return (
    <Sheet seeThrough title={t('reader.appearance.title')} onClose={onClose}>
      <AppearanceControls
        format={format}
        appearance={control.appearance}
        onChange={(changes) => control.change(changes, onlyThisBook)}
      />
      <Card>
        <SwitchRow
          label={t('reader.appearance.onlyThisBook')}
          on={onlyThisBook}
          onChange={(on) => {
            setOnlyThisBook(on);
            if (!on) control.reset();
          }}
        />
      </Card>
    </Sheet>
  );
}
