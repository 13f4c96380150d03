import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Announcement } from './Announcement';
import { IconButton } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, shadow, space } from './tokens';

interface BannerProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** Something failed, and screen readers are told at once. */
  problem?: boolean;
  /** It lies over other content. */
  floating?: boolean;
  onDismiss?(): void;
  /** More content, such as buttons. */
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  glyph,
  title,
  message,
  problem,
  floating,
  onDismiss,
  children,
  testID,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      role={problem ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, floating && styles.floating]}
    >
      {problem && <Announcement urgent words={[title, message].filter(Boolean).join('. ')} />}
      <Icon glyph={glyph} tone={problem ? 'danger' : 'accent'} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {message ? (
          <Text variant="small" tone="quiet">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {onDismiss && (
        <IconButton
          glyph={X}
          tone="quiet"
          label={t('common.close')}
          onPress={onDismiss}
          style={styles.close}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  floating: { width: '100%', maxWidth: 480, alignSelf: 'center', boxShadow: shadow.floating },
  words: { flex: 1, gap: space.xs },
  close: { margin: -space.m + 1 },
}));
