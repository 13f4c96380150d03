import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { HAS_KEYBOARD } from '@/platform/keys';
import { Card, Row, Sheet } from '@/ui';

export const SHORTCUTS = [
  { key: 'm', command: 'controls', label: 'reader.controls' },
  { key: 'c', command: 'contents', label: 'reader.contents.title' },
  { key: '/', command: 'search', label: 'reader.search.title' },
  { key: 'b', command: 'bookmark', label: 'reader.bookmark.add' },
  { key: 'a', command: 'appearance', label: 'reader.appearance.title' },
  { key: 'r', command: 'speech', label: 'reader.speech.start' },
  { key: 'f', command: 'focus', label: 'focus.title' },
  { key: '?', command: 'shortcuts', label: 'reader.shortcuts.title' },
  { key: 'Escape', command: 'leave', label: 'common.back' },
] as const;

export type Command = (typeof SHORTCUTS)[number]['command'];

export function ShortcutsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('reader.shortcuts.title')} onClose={onClose}>
      <Card tabIndex={0}>
        <Row label={t('reader.shortcuts.turn')} value="←  →" />
        <Row label={t('reader.shortcuts.zoom')} value="+  −" />
        {SHORTCUTS.map(({ key, label }) => (
          <Row key={key} label={t(label)} value={key} />
        ))}
      </Card>
    </Sheet>
  );
}

export function ShortcutSettings(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!HAS_KEYBOARD) return null;
  return (
    <Card>
      <Row glyph={Keyboard} label={t('reader.shortcuts.title')} opens onPress={() => setOpen(true)} />
      {open && <ShortcutsSheet onClose={() => setOpen(false)} />}
    </Card>
  );
}
