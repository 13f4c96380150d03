import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import type { EventData } from '@protocol';
import { useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import { Button, Sheet, Text } from '@/ui';
import { HighlightSheet, SelectionMenu } from '../highlights';
import type { Reading } from './reading';
import { useSurfaceEvent } from './use-surface-event';

type Opened =
  { highlight: string; writing: boolean } | EventData<'noteOpened'> | EventData<'outsideLinkTapped'>;

/** What a selection or a tap on the page opens. */
export function PageSheets({ bookId, reading }: { bookId: string; reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<EventData<'selected'>>(null);
  const [opened, setOpened] = useState<Opened | null>(null);
  useSurfaceEvent('selected', setSelected);
  useSurfaceEvent('moved', ({ cause }) => cause !== 'layout' && setSelected(null));
  useSurfaceEvent('highlightTapped', ({ id }) => setOpened({ highlight: id, writing: false }));
  useSurfaceEvent('noteOpened', setOpened);
  useSurfaceEvent('outsideLinkTapped', setOpened);

  const close = () => {
    setOpened(null);
    void bookSurface.call('focus', null);
  };
  const closeAnd = (act: () => unknown) => () => {
    close();
    act();
  };

  if (!opened) {
    const done = (noteFor?: string) => {
      setSelected(null);
      void bookSurface.call('clearSelection', null);
      if (noteFor) setOpened({ highlight: noteFor, writing: true });
      else close();
    };
    return selected && <SelectionMenu bookId={bookId} {...selected} onDone={done} />;
  }
  if ('highlight' in opened)
    return <HighlightSheet id={opened.highlight} writing={opened.writing} onClose={close} />;
  if ('url' in opened) {
    return (
      <Sheet
        title={t('reader.link.title')}
        onClose={close}
        footer={
          <Button
            kind="primary"
            label={t('reader.link.open')}
            onPress={closeAnd(() => Linking.openURL(opened.url))}
          />
        }
      >
        <Text tone="quiet" numberOfLines={4}>
          {opened.url}
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('reader.note.title')}
      onClose={close}
      footer={<Button label={t('reader.note.go')} onPress={closeAnd(() => reading.look(opened.locator))} />}
    >
      {opened.paragraphs.map((paragraph, index) => (
        <Text key={index} variant="quote" selectable>
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}
