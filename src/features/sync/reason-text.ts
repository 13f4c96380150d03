import { i18n } from '@/i18n';
import type { SyncPausedError } from '@/platform/remote';

export function reasonText({ reason, detail }: SyncPausedError): string {
  const text = i18n.t(`sync.reasons.${reason}`);
  return detail && reason !== 'deviceFull' ? `${text} (${detail})` : text;
}
