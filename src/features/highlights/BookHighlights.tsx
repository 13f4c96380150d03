import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { findHighlights } from '@/data/highlights/highlights';
import { useTranslation } from '@/i18n';
import { Button, Section, Text } from '@/ui';
import { useLiveSteady } from '../live';
import { HighlightItem } from './HighlightItem';
import { HighlightSheet } from './HighlightSheet';
import { useLabelName } from './labels';
import { useExport } from './use-export';

const FIRST_FEW = 4;

export function BookHighlights({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const nameOf = useLabelName();
  const exportBook = useExport();
  const [limit, setLimit] = useState(FIRST_FEW);
  const [editing, setEditing] = useState<string | null>(null);
  const found = useLiveSteady(findHighlights, { words: '', labelId: null, bookId }, limit + 1) ?? [];

  return (
    <Section padded title={t('shell.highlights')}>
      <View>
        {found.length === 0 && <Text tone="quiet">{t('highlights.empty.body')}</Text>}
        {found.slice(0, limit).map((highlight) => (
          <HighlightItem
            key={highlight.id}
            highlight={highlight}
            label={nameOf(highlight.labelId)}
            onEdit={setEditing}
          />
        ))}
        {found.length > limit && (
          <Button kind="plain" label={t('common.more')} onPress={() => setLimit(limit * FIRST_FEW)} />
        )}
      </View>
      {found.length > 0 && (
        <Button glyph={Download} label={t('highlights.export')} onPress={() => exportBook(bookId)} />
      )}
      {editing && <HighlightSheet id={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
