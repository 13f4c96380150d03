import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { COMMAND_KEYS } from '@/domain/reading-keys';
import { useTranslation } from '@/i18n';
import { HAS_KEYBOARD } from '@/platform/keys';
import { Card, Row, Sheet } from '@/ui';

const COMMAND_LABELS = [
  ['controls', 'reader.controls'],
  ['contents', 'reader.contents.title'],
  ['search', 'reader.search.title'],
  ['bookmark', 'reader.bookmark.add'],
  ['appearance', 'reader.appearance.title'],
  ['speech', 'reader.speech.start'],
  ['playOrPause', 'reader.shortcuts.playOrPause'],
  ['previousSentence', 'reader.speech.back'],
  ['focus', 'focus.title'],
  ['park', 'focus.park.title'],
  ['shortcuts', 'reader.shortcuts.title'],
  ['leave', 'common.back'],
] as const;

const keyFor = (command: string): string | undefined =>
  Object.entries(COMMAND_KEYS).find(([, each]) => each === command)?.[0];

export function ShortcutsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('reader.shortcuts.title')} onClose={onClose}>
      <Card tabIndex={0}>
        <Row label={t('reader.shortcuts.turn')} value="←  →" />
        <Row label={t('reader.shortcuts.zoom')} value="+  −" />
        <Row label={t('reader.shortcuts.select')} detail={t('reader.shortcuts.selecting')} value="s" />
        {COMMAND_LABELS.map(([command, label]) => (
          <Row key={command} label={t(label)} value={keyFor(command)} />
        ))}
      </Card>
    </Sheet>
  );
}

export function ShortcutsRow(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!HAS_KEYBOARD) return null;
  return (
    <>
      <Row glyph={Keyboard} label={t('reader.shortcuts.title')} opens onPress={() => setOpen(true)} />
      {open && <ShortcutsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
