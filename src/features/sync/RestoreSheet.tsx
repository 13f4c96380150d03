import { useState, type ReactNode } from 'react';
import type { DeletedItem } from '@/data/sync/deleted-since';
import { useTranslation } from '@/i18n';
import type { Restored } from '@/sync/restore';
import { Button, Card, CheckRow, Row, Sheet, Text } from '@/ui';
import { FileRows } from './FileRows';

const MAX_LABEL_CHARS = 140;
const PAGE_ROWS = 50;

interface RestoreSheetProps {
  restored: Restored;
  busy: boolean;
  onBringBack(items: DeletedItem[]): void;
  onClose(): void;
}

const idOf = (item: DeletedItem): string => item.record.id;

function shortened(text: string): string {
  const characters = [...text];
  return characters.length > MAX_LABEL_CHARS ? `${characters.slice(0, MAX_LABEL_CHARS).join('')}…` : text;
}

/** Names what of a backup is not back, and offers what was deleted since it was made. */
export function RestoreSheet({ restored, busy, onBringBack, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { deleted, missing, damagedRecords } = restored;
  const [declined, setDeclined] = useState<string[]>([]);
  const [rows, setRows] = useState(PAGE_ROWS);
  const chosen = deleted.filter((item) => !declined.includes(idOf(item)));

  const footer =
    deleted.length > 0 ? (
      <>
        <Button
          kind="primary"
          label={t('sync.backup.bringBack')}
          busy={busy}
          disabled={chosen.length === 0}
          onPress={() => onBringBack(chosen)}
        />
        <Button label={t('sync.backup.leaveDeleted')} onPress={onClose} />
      </>
    ) : (
      <Button label={t('common.done')} onPress={onClose} />
    );

  return (
    <Sheet title={t('sync.backup.partly')} onClose={onClose} footer={footer}>
      {missing.length + damagedRecords.length > 0 && (
        <>
          <Text tone="quiet">{t('sync.backup.missing')}</Text>
          <Card>
            {damagedRecords.length > 0 && (
              <Row label={t('sync.backup.damagedRecords')} detail={damagedRecords.join(', ')} />
            )}
            <FileRows files={missing} explain={({ cause }) => t(`sync.backup.causes.${cause}`)} />
          </Card>
        </>
      )}
      {deleted.length > 0 && (
        <>
          <Text tone="quiet">{t('sync.backup.deletedSince')}</Text>
          {deleted.length > 1 && (
            <Button
              kind="plain"
              label={t(chosen.length > 0 ? 'sync.backup.chooseNone' : 'sync.backup.chooseAll')}
              onPress={() => setDeclined(chosen.length > 0 ? deleted.map(idOf) : [])}
            />
          )}
          <Card>
            {deleted.slice(0, rows).map((item) => (
              <CheckRow
                key={idOf(item)}
                label={shortened(item.text) || item.bookTitle}
                detail={t(`sync.backup.kinds.${item.kind}`, { title: item.bookTitle })}
                on={chosen.includes(item)}
                onChange={(on) =>
                  setDeclined(
                    on ? declined.filter((other) => other !== idOf(item)) : [...declined, idOf(item)],
                  )
                }
              />
            ))}
            {deleted.length > rows && (
              <Row tone="accent" label={t('common.more')} onPress={() => setRows(rows + PAGE_ROWS)} />
            )}
          </Card>
        </>
      )}
    </Sheet>
  );
}
