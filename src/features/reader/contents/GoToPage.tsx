import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Target } from '@protocol';
import { labelOf, lastLabel, pageNamed, type PageLabels } from '@/domain/page-labels';
import { useTranslation } from '@/i18n';
import { Button, space, TARGET, TextField } from '@/ui';

interface GoToPageProps {
  totalPages: number;
  labels: PageLabels;
  go(target: Target): void;
}

export function GoToPage({ totalPages, labels, go }: GoToPageProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const page = pageNamed(labels, typed, totalPages);
  const range = { first: labelOf(labels, 1), last: lastLabel(labels, totalPages) };
  const submit = () => page !== null && go({ page });
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('reader.contents.goTo')}
          inputMode={labels?.some((label) => /\D/.test(label)) ? 'text' : 'numeric'}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={`${range.first}–${range.last}`}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          error={typed && page === null ? t('reader.contents.range', range) : null}
        />
      </View>
      <Button label={t('reader.contents.go')} disabled={page === null} onPress={submit} style={styles.go} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s, paddingTop: space.s },
  field: { flex: 1 },
  go: { marginTop: space.xl, minHeight: TARGET + 2 },
});
