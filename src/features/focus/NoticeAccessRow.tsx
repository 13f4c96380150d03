import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { notifications } from '@/platform/notifications';
import { Row } from '@/ui';
import { askForNotices, useNoticeAccess } from './notice-access';

/** Says what keeps notifications from coming, and leads to the remedy. Nothing when all is well. */
export function NoticeAccessRow(): ReactNode {
  const { t } = useTranslation();
  const access = useNoticeAccess();
  if (!access || access === 'granted') return null;
  const remedy = access === 'unasked' ? askForNotices : notifications.openSettings;
  return (
    <Row
      glyph={BellOff}
      label={t(`focus.notices.${access}`)}
      detail={
        access === 'unasked' ? undefined : t(remedy ? 'focus.notices.inSettings' : 'focus.notices.inBrowser')
      }
      opens={Boolean(remedy)}
      onPress={remedy ?? undefined}
    />
  );
}
