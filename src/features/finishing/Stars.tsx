import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui';

const STARS = [1, 2, 3, 4, 5];

interface StarsProps {
  rating: number | null;
  onChange(rating: number | null): void;
}

/** A tap on the chosen star takes the rating back. */
export function Stars({ rating, onChange }: StarsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('focus.finished.rating')} style={styles.stars}>
      {STARS.map((count) => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === rating}
          label={t('focus.finished.stars', { count })}
          glyph={Star}
          filled={count <= (rating ?? 0)}
          tone={count <= (rating ?? 0) ? 'accent' : 'quiet'}
          onPress={() => onChange(count === rating ? null : count)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', justifyContent: 'center' } });
