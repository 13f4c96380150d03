import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigation, openTab } from '@/features/routes';
import { useTranslation } from '@/i18n';
import {
  Icon,
  makeStyles,
  radius,
  space,
  TAB_LIST,
  TARGET,
  Text,
  Touchable,
  type Glyph,
  type TouchableProps,
} from '@/ui';
import { TABS } from './screens';

const WIDTH = 232;

/** `section` is the tab, or the screen that was opened over it. */
export function Sidebar({ section }: { section: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeArea = {
    width: WIDTH + insets.left,
    paddingTop: insets.top + space.xl + space.s,
    paddingLeft: insets.left + space.m,
    paddingBottom: insets.bottom + space.m,
  };
  const open = (name: 'Classics' | 'Settings') => {
    const tabs = navigation.getRootState()?.routes[0];
    navigation.reset({ index: 1, routes: [tabs as never, { name }] });
  };

  return (
    <View role="navigation" aria-label={t('shell.sections')} style={[styles.sidebar, safeArea]}>
      <Text variant="heading" style={styles.name}>
        {t('common.appName')}
      </Text>
      <View {...TAB_LIST} aria-orientation="vertical" style={styles.tabs}>
        {TABS.map(({ name, id, glyph }) => (
          <Entry
            key={id}
            role="tab"
            aria-selected={section === name}
            testID={`tab-${id}`}
            glyph={glyph}
            label={t(`shell.${id}`)}
            current={section === name}
            onPress={() => openTab(name)}
          />
        ))}
      </View>
      <Entry
        glyph={Landmark}
        label={t('shell.classics')}
        current={section === 'Classics'}
        onPress={() => open('Classics')}
      />
      <View style={styles.gap} />
      <Entry
        glyph={Settings}
        label={t('shell.settings')}
        current={section === 'Settings'}
        onPress={() => open('Settings')}
      />
    </View>
  );
}

function Entry({
  glyph,
  label,
  current,
  ...props
}: TouchableProps & { glyph: Glyph; label: string; current: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback={current ? 'fade' : 'ground'}
      style={[styles.entry, current && styles.current]}
      {...props}
    >
      <Icon glyph={glyph} size={20} tone={current ? 'accent' : 'quiet'} />
      <Text
        variant={current ? 'strong' : 'body'}
        tone={current ? 'accent' : 'ink'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  sidebar: {
    gap: 2,
    paddingRight: space.m,
    backgroundColor: palette.raised,
    borderRightWidth: 1,
    borderRightColor: palette.line,
  },
  name: { paddingLeft: space.m, paddingTop: space.s, paddingBottom: space.xl },
  tabs: { gap: 2 },
  gap: { flex: 1 },
  entry: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  current: { backgroundColor: palette.accentWash },
  label: { flexShrink: 1 },
}));
