import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { IconButton } from './Button';
import { ScreenNotice } from './screen-notice';
import { Text } from './Text';
import { makeStyles, useWide } from './theme';
import { CONTENT_WIDTH, GUTTER, space, TARGET } from './tokens';

type ContentWidth = keyof typeof CONTENT_WIDTH;

interface ScreenProps {
  title: string;
  /** Tabs have a large title and no way back. */
  tab?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  width?: ContentWidth;
  /** Turn it off for a screen that brings a list of its own, and give that `useContentStyle`. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Centres content between the screen's gutters. */
export function useContentStyle(width: ContentWidth = 'column'): ViewStyle & { paddingHorizontal: number } {
  const gutter = useWide() ? space.xxl : GUTTER;
  return {
    width: '100%',
    maxWidth: CONTENT_WIDTH[width] + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
}

export function Screen({ title, tab, actions, width, scrolls = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const content = useContentStyle(width);
  const safeArea = {
    paddingTop: insets.top + (wide ? space.xl : space.s),
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.fill, safeArea]}>
        <View style={[content, styles.header, tab && styles.wraps]}>
          {!tab && (
            <IconButton
              glyph={ChevronLeft}
              label={t('common.back')}
              onPress={navigation.goBack}
              style={styles.back}
            />
          )}
          <Text
            variant={tab ? 'display' : 'title'}
            level={1}
            numberOfLines={2}
            style={tab ? styles.grow : styles.title}
          >
            {title}
          </Text>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        <View style={content}>
          <ScreenNotice />
        </View>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
            <View style={[content, styles.body, { paddingBottom: space.xxl + insets.bottom }]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.paper },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + space.m,
    paddingBottom: space.xs,
  },
  // Where a large title leaves the buttons no room, they stand above it.
  wraps: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  title: { flex: 1, minWidth: 0 },
  back: { marginLeft: -space.m, marginRight: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
  body: { flexGrow: 1, gap: space.xl, paddingTop: space.s },
}));
