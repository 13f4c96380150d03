import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLabelNames } from '@/data/highlights/highlights';
import { LABEL_IDS } from '@/domain/labels';
import { MAX_LABEL_NAME_CHARS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { Screen, space, Text, TextField } from '@/ui';
import { useLive, useSave } from '../live';
import { Dot } from './labels';

export function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const stored = useLive(getLabelNames);
  const [typed, setTyped] = useState<Record<string, string>>({});

  return (
    <Screen title={t('highlights.labels.title')}>
      <Text tone="quiet">{t('highlights.labels.help')}</Text>
      {LABEL_IDS.map((id) => (
        <View key={id} style={styles.label}>
          <Dot id={id} size={44} />
          <View style={styles.field}>
            <TextField
              label={t(`highlights.colours.${id}`)}
              maxLength={MAX_LABEL_NAME_CHARS}
              value={typed[id] ?? stored?.[id] ?? ''}
              onChangeText={(name) => {
                setTyped({ ...typed, [id]: name });
                void save((writer) => writer.put('label', id, { name }));
              }}
            />
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'flex-end', gap: space.m },
  field: { flex: 1 },
});
