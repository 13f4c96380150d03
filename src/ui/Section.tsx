import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

/** A raised panel. Rows go straight in; other content wants `padded`. */
export function Card({ padded, style, ...props }: ViewProps & { padded?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}

interface SectionProps {
  title?: string;
  /** A remark below the card. */
  note?: string;
  padded?: boolean;
  children: ReactNode;
}

/** A titled card, as in Settings. */
export function Section({ title, note, padded, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      )}
      <Card padded={padded}>{children}</Card>
      {note && (
        <Text variant="small" tone="quiet">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  section: { gap: space.s },
  card: {
    backgroundColor: palette.raised,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    overflow: 'hidden',
  },
  padded: { padding: space.l, gap: space.l },
}));
