import type { ReactNode } from 'react';
import { endFocus } from '@/data/focus/state';
import { useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Row, Section, SwitchRow } from '@/ui';
import { useSave } from '../live';
import { DeepFocusRows } from './DeepFocusRows';
import { FocusCountdown } from './FocusCountdown';
import { hideTextSetting } from './preferences';
import { useFocusRunning } from './use-focus';

export function FocusSettings(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const hidden = useDeviceSetting(hideTextSetting);
  return (
    <Section title={t('focus.title')}>
      {/* A Focus can be stopped even when its book is gone or won't open. */}
      {useFocusRunning() && (
        <Row
          label={t('focus.stop')}
          tone="accent"
          trailing={<FocusCountdown />}
          onPress={() => save((writer) => endFocus(writer, Date.now()))}
        />
      )}
      <DeepFocusRows />
      <SwitchRow
        label={t('focus.hideText')}
        detail={t('focus.hideTextHelp')}
        on={hidden}
        onChange={hideTextSetting.set}
      />
    </Section>
  );
}
