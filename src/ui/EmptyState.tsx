import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** For a list with nothing in it, and for a screen that could not load. */
export function EmptyState({ glyph, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon glyph={glyph} size={30} tone="accent" />
      </View>
      <Text variant="title" level={2} centred>
        {title}
      </Text>
      <Text tone="quiet" centred>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xxl,
  },
  badge: {
    padding: space.l + 2,
    marginBottom: space.s,
    borderRadius: radius.round,
    backgroundColor: palette.accentWash,
  },
  actions: { width: '100%', maxWidth: 300, gap: space.s, marginTop: space.l },
}));
