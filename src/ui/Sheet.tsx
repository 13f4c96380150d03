import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { IconButton } from './Button';
import { useReducedMotion } from './reduced-motion';
import { guardLastTap, SecondTapGuard } from './SecondTapGuard';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import { makeStyles, useWide } from './theme';
import { GUTTER, MOTION_MS, radius, shadow, space } from './tokens';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Turn it off for a sheet that brings a list of its own; the sheet then takes its full height. */
  scrolls?: boolean;
  /** Leaves what is behind undimmed and, on a wide screen, stands aside, so that changes can be watched. */
  seeThrough?: boolean;
  /** Drawn over the whole window. */
  overlay?: ReactNode;
  testID?: string;
}

/**
 * A sheet from the bottom on phones, a dialog on wide screens. It is open while it is rendered.
 * iOS shows only one at a time unless the second is rendered inside the first.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scrolls = true,
  seeThrough,
  overlay,
  testID,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const rise = useRise();
  // The second tap of a double tap would close the sheet, or press something in it.
  useLayoutEffect(guardLastTap, []);
  const margin = wide ? space.xl : 0;
  const safeArea = {
    paddingTop: insets.top + space.xl,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    // A sheet reaches the bottom edge, and keeps that inset inside itself.
    paddingBottom: wide ? insets.bottom + margin : 0,
  };

  return (
    <SheetModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !seeThrough && styles.scrim]}>
        <View
          style={[
            styles.fill,
            safeArea,
            wide ? styles.middle : styles.bottom,
            wide && seeThrough && styles.aside,
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            testID={testID}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              wide ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom }],
              !wide && seeThrough && styles.low,
              !scrolls && [styles.fill, wide && styles.listDialog],
              { transform: [{ translateY: rise }] },
            ]}
          >
            <View style={styles.header}>
              <Text variant="heading" level={2} numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton glyph={X} tone="quiet" label={t('common.close')} onPress={onClose} />
            </View>
            {scrolls ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
          {overlay}
        </View>
      </KeyboardAvoidingView>
      <SecondTapGuard />
    </SheetModal>
  );
}

function useRise(): Animated.Value {
  const reducedMotion = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(reducedMotion ? 0 : space.xl));
  useEffect(() => {
    const rise = Animated.timing(offset, { toValue: 0, duration: MOTION_MS, useNativeDriver: false });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

const useStyles = makeStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center', alignItems: 'center' },
  aside: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: palette.paper,
    borderColor: palette.line,
    boxShadow: shadow.floating,
  },
  sheet: {
    maxWidth: 640,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  low: { maxHeight: '62%' },
  dialog: { maxWidth: 460, borderRadius: radius.sheet, borderWidth: 1 },
  listDialog: { maxHeight: 780 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.s,
    paddingTop: space.m,
    paddingLeft: GUTTER,
  },
  content: {
    gap: space.l,
    paddingHorizontal: GUTTER,
    paddingTop: space.xs,
    paddingBottom: GUTTER,
  },
  footer: { gap: space.s, paddingTop: space.s, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}));
