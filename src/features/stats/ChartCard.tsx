import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Card, IconButton, Row, Sheet, space, Text } from '@/ui';

interface ChartCardProps {
  title: string;
  summary: string;
  /** The chart in words: what a screen reader hears, and what the list shows. */
  values: { label: string; value: string }[];
  action?: ReactNode;
  /** Below the chart. */
  note?: string;
  testID?: string;
  children: ReactNode;
}

export function ChartCard({
  title,
  summary,
  values,
  action,
  note,
  testID,
  children,
}: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const [listing, setListing] = useState(false);
  const spoken = values.map(({ label, value }) => `${label}: ${value}`).join('; ');

  return (
    <Card padded testID={testID} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Text variant="heading" level={3}>
            {title}
          </Text>
          <Text variant="small" tone="quiet">
            {summary}
          </Text>
        </View>
        {action}
        <IconButton
          glyph={List}
          tone="quiet"
          label={t('stats.asList', { title })}
          disabled={values.length === 0}
          onPress={() => setListing(true)}
        />
      </View>
      <View accessible role="img" aria-label={spoken || summary} style={styles.chart}>
        {children}
      </View>
      {note && <Text variant="small">{note}</Text>}
      {listing && (
        <Sheet title={title} onClose={() => setListing(false)}>
          <Card tabIndex={0}>
            {values.map((entry) => (
              <Row key={entry.label} {...entry} />
            ))}
          </Card>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.s },
  words: { flex: 1, gap: 2 },
  chart: { flexGrow: 1, justifyContent: 'flex-end' },
});
