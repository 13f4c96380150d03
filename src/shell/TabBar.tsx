import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openTab } from '@/features/routes';
import { useTranslation } from '@/i18n';
import { Icon, makeStyles, space, TAB_LIST, TARGET, Text, Touchable, useWide } from '@/ui';
import { TABS } from './screens';

export function TabBar({ state }: { state: NavigationState }): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { t } = useTranslation();
  if (useWide()) return null;
  return (
    <View
      role="navigation"
      aria-label={t('shell.sections')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View {...TAB_LIST} style={styles.tabs}>
        {TABS.map(({ name, id, glyph }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'accent' : 'quiet';
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={selected}
              testID={`tab-${id}`}
              feedback="fade"
              onPress={() => openTab(name)}
              style={styles.tab}
            >
              <Icon glyph={glyph} size={23} tone={tone} />
              <Text variant="caption" tone={tone} centred maxFontSizeMultiplier={1.4}>
                {t(`shell.${id}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { backgroundColor: palette.raised, borderTopWidth: 1, borderTopColor: palette.line },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.s,
    paddingBottom: space.s - 2,
    outlineOffset: -3,
  },
}));
