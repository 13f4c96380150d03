import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROUPINGS, ORDERS, type Arrangement } from '@/data/library/browse';
import { STATUSES } from '@/data/reading/readings';
import { useTranslation } from '@/i18n';
import { Card, CheckRow, Chip, Icon, SearchField, Segmented, Sheet, space } from '@/ui';
import { ChipRow } from '@/ui/ChipRow';

interface ArrangeControlsProps {
  arrangement: Arrangement;
  onChange(changes: Partial<Arrangement>): void;
}

export function ArrangeControls({ arrangement, onChange }: ArrangeControlsProps): ReactNode {
  const { t } = useTranslation();
  const { list, words, status, order, grouping } = arrangement;
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.controls}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <SearchField
            label={t('library.search')}
            value={words}
            onChangeText={(words) => onChange({ words })}
          />
        </View>
        <View style={styles.field}>
          <Segmented
            label={t('library.sort.label')}
            value={order}
            onChange={(order) => onChange({ order })}
            options={ORDERS.map((value) => ({ value, label: t(`library.sort.${value}`) }))}
          />
        </View>
      </View>
      <ChipRow>
        <Chip
          label={t(grouping === 'none' ? 'library.group.label' : `library.group.${grouping}`)}
          leading={<Icon glyph={ChevronDown} size={16} />}
          onPress={() => setChoosing(true)}
        />
        {list !== 'finished' &&
          STATUSES.map((value) => (
            <Chip
              key={value}
              label={t(`library.status.${value}`)}
              on={value === status}
              onPress={() => onChange({ status: value === status ? null : value })}
            />
          ))}
      </ChipRow>
      {choosing && (
        <Sheet title={t('library.group.label')} onClose={() => setChoosing(false)}>
          <Card role="radiogroup" aria-label={t('library.group.label')}>
            {GROUPINGS.map((value) => (
              <CheckRow
                key={value}
                role="radio"
                label={t(`library.group.${value}`)}
                on={value === grouping}
                onChange={() => {
                  onChange({ grouping: value });
                  setChoosing(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
