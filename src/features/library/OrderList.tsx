import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Card, IconButton, Row } from '@/ui';

interface OrderListProps {
  items: { id: string; name: string }[];
  onMove(id: string, by: 1 | -1): void;
  onOpen?(id: string): void;
}

export function OrderList({ items, onMove, onOpen }: OrderListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {items.map(({ id, name }) => (
        <View key={id}>
          <Row label={name} onPress={onOpen && (() => onOpen(id))} style={styles.row} />
          <View style={styles.arrows}>
            <IconButton
              glyph={ArrowUp}
              tone="quiet"
              label={t('library.shelves.up', { name })}
              onPress={() => onMove(id, -1)}
            />
            <IconButton
              glyph={ArrowDown}
              tone="quiet"
              label={t('library.shelves.down', { name })}
              onPress={() => onMove(id, 1)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 100 },
  arrows: { position: 'absolute', top: 0, bottom: 0, right: 4, flexDirection: 'row', alignItems: 'center' },
});
