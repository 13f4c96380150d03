import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Banner, Button, space, Text } from '@/ui';
import { useStore } from '../live';
import { refusalText } from '../refusal-text';
import { convertNotAdded, dismissNotAdded, type NotAdded } from './queue';

/** Names each file that was not added, and why. */
export function NotAddedBanner({ notAdded }: { notAdded: NotAdded[] }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <Banner
      floating
      problem
      testID="import-error"
      glyph={CircleAlert}
      title={t('importing.failed', { count: notAdded.length })}
      onDismiss={() => dismissNotAdded(store)}
    >
      <ScrollView tabIndex={0} style={styles.list}>
        {notAdded.map(({ id, name, failure, otherFormat, detail }) => (
          <View key={id} style={styles.file}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="small" tone="quiet">
              {otherFormat ? t('importing.otherFormat', { format: otherFormat }) : refusalText(failure)}
            </Text>
            {detail && (
              <Text variant="caption" tone="quiet" numberOfLines={2}>
                {detail}
              </Text>
            )}
          </View>
        ))}
      </ScrollView>
      {notAdded.some(({ file }) => file) && (
        <Button kind="primary" label={t('importing.convert')} onPress={() => convertNotAdded(store)} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 220 }, file: { paddingVertical: space.xs } });
