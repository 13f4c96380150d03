import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { arrangeIds, GROUPINGS, ORDERS, type Arrangement } from '@/data/library/browse';
import { BUILT_IN_LISTS, NO_LIMIT } from '@/data/library/lists';
import { STATUSES } from '@/data/reading/readings';
import { useTranslation } from '@/i18n';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { Button, IconButton, Screen, space, Text, useContentStyle } from '@/ui';
import type { ScreenProps } from '../feature';
import { useLiveSteady } from '../live';
import { ArrangeControls } from './ArrangeControls';
import { BookCollection } from './BookCollection';
import { BookMenu } from './BookMenu';

const USUAL_ORDER = { order: 'latest', grouping: 'none' } as const;
const asListSetting = deviceSetting('library.asList', v.boolean(), false);
/** All books keeps its order. The other lists are short, and open in their own. */
const orderSetting = deviceSetting(
  'library.order',
  v.object({ order: v.picklist(ORDERS), grouping: v.picklist(GROUPINGS) }),
  USUAL_ORDER,
);

interface SelectionBarProps {
  arrangement: Arrangement;
  selected: ReadonlySet<string>;
  onSelect(ids: Set<string>): void;
  onMenu(ids: string[]): void;
}

/** A selected book that the filters have hidden, or that is gone, is not acted on. */
function SelectionBar({ arrangement, selected, onSelect, onMenu }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const shown = (useLiveSteady(arrangeIds, arrangement, NO_LIMIT) ?? []).map(({ id }) => id);
  const chosen = shown.filter((id) => selected.has(id));
  return (
    <View style={[useContentStyle('page'), styles.bar]}>
      <Text variant="strong" aria-live="polite" style={styles.count}>
        {t('library.select.count', { count: chosen.length })}
      </Text>
      <Button
        kind="plain"
        label={t('library.select.all')}
        disabled={shown.length === 0}
        onPress={() => onSelect(new Set(shown))}
      />
      <Button
        kind="primary"
        label={t('library.select.actions')}
        disabled={chosen.length === 0}
        onPress={() => onMenu(chosen)}
      />
    </View>
  );
}

export function BooksScreen({ route }: ScreenProps<'Books'>): ReactNode {
  const { t } = useTranslation();
  const list = BUILT_IN_LISTS.find((known) => known === route.params.list) ?? 'all';
  // A status in place of a list opens All books with that filter on.
  const status = STATUSES.find((known) => list === 'all' && known === route.params.list) ?? null;
  const asList = useDeviceSetting(asListSetting);
  const [changes, setChanges] = useState<Partial<Arrangement>>({});
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const [menuFor, setMenuFor] = useState<string[] | null>(null);
  const usual = list === 'all' ? orderSetting.get() : USUAL_ORDER;
  const arrangement: Arrangement = { list, words: '', status, ...usual, ...changes };

  function arrange(more: Partial<Arrangement>): void {
    const { order, grouping } = { ...arrangement, ...more };
    setChanges({ ...changes, ...more });
    if (list === 'all' && (more.order || more.grouping)) orderSetting.set({ order, grouping });
  }
  const openMenu = useCallback((id: string) => setMenuFor([id]), []);
  const toggle = useCallback(
    (id: string) =>
      setSelected((ids) => {
        const next = new Set(ids);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );

  return (
    <Screen
      title={t(`library.lists.${list}`)}
      width="page"
      scrolls={false}
      actions={
        selected ? (
          <Button kind="plain" label={t('common.done')} onPress={() => setSelected(null)} />
        ) : (
          <>
            <IconButton
              glyph={asList ? LayoutGrid : List}
              label={t(asList ? 'library.view.covers' : 'library.view.list')}
              onPress={() => asListSetting.set(!asList)}
            />
            <IconButton
              glyph={CircleCheck}
              label={t('library.select.start')}
              onPress={() => setSelected(new Set())}
            />
          </>
        )
      }
    >
      {selected && (
        <SelectionBar
          arrangement={arrangement}
          selected={selected}
          onSelect={setSelected}
          onMenu={setMenuFor}
        />
      )}
      <BookCollection
        arrangement={arrangement}
        asList={asList}
        header={<ArrangeControls arrangement={arrangement} onChange={arrange} />}
        onMenu={openMenu}
        selection={selected ? { ids: selected, toggle } : undefined}
      />
      {menuFor && <BookMenu bookIds={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s, paddingBottom: space.s },
  count: { flexGrow: 1 },
});
