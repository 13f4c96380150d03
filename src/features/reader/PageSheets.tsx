import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import type { EventData } from '@protocol';
import { commandOf } from '@/domain/reading-keys';
import { useTranslation } from '@/i18n';
import { focusFirstControl } from '@/platform/keys';
import { bookSurface } from '@/platform/surface';
import { Button, Sheet, Text, toast } from '@/ui';
import { HighlightSheet, SelectionMenu } from '../highlights';
import type { Reading } from './reading';
import { useSurfaceEvent } from './use-surface-event';

type Opened = { highlight: string; writing: boolean } | EventData<'outsideLinkTapped'>;

/** What a selection or a tap on the page opens. */
export function PageSheets({ bookId, reading }: { bookId: string; reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<EventData<'selected'>>(null);
  const [opened, setOpened] = useState<Opened | null>(null);
  const [menuWanted, setMenuWanted] = useState(false);
  const menu = useRef<ComponentRef<typeof View>>(null);
  useSurfaceEvent('selected', (next) => {
    setSelected(next);
    if (selected) setMenuWanted(false);
  });
  useSurfaceEvent('moved', ({ cause }) => cause !== 'layout' && setSelected(null));
  useSurfaceEvent('highlightTapped', ({ id }) => setOpened({ highlight: id, writing: false }));
  useSurfaceEvent('noteFollowed', ({ locator }) => reading.look(locator));
  useSurfaceEvent('keyPressed', (press) => setMenuWanted(commandOf(press) === 'selectionMenu'));
  // The key may come before the surface has told of the selection.
  useEffect(() => void (menuWanted && selected && focusFirstControl(menu.current)), [menuWanted, selected]);
  useSurfaceEvent('outsideLinkTapped', setOpened);

  const close = () => {
    setOpened(null);
    void bookSurface.call('focus', null);
  };

  if (!opened) {
    const done = (noteFor?: string) => {
      setSelected(null);
      setMenuWanted(false);
      void bookSurface.call('clearSelection', null);
      if (noteFor) setOpened({ highlight: noteFor, writing: true });
      else close();
    };
    return (
      <View ref={menu} style={[StyleSheet.absoluteFill, styles.menuLayer]}>
        <SelectionMenu bookId={bookId} {...selected} onDone={done} />
      </View>
    );
  }
  if ('highlight' in opened)
    return <HighlightSheet id={opened.highlight} writing={opened.writing} onClose={close} />;
  const follow = () => {
    close();
    Linking.openURL(opened.url).catch(() => toast(t('reader.link.failed'), { problem: true }));
  };
  return (
    <Sheet
      title={t('reader.link.title')}
      onClose={close}
      footer={<Button kind="primary" label={t('reader.link.open')} onPress={follow} />}
    >
      <Text tone="quiet" numberOfLines={4}>
        {opened.url}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ menuLayer: { pointerEvents: 'box-none' } });
