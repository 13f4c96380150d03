import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { DictionaryRefusal, MAX_DICTIONARY_MEGABYTES } from '@/domain/dictionary/refusal';
import { i18n, useTranslation } from '@/i18n';
import { pickFiles } from '@/platform/file-picker';
import { isStorageFull } from '@/platform/files';
import { Banner, Button, Text, toast } from '@/ui';

/** It outlives the screen, since a large dictionary takes a while. `words` is null when nothing is being added. */
const useAdding = create<{ words: number | null; problems: string[] }>(() => ({ words: null, problems: [] }));

function explain(error: unknown, file: string): string {
  if (error instanceof DictionaryRefusal)
    return i18n.t(`dictionary.reasons.${error.reason}`, {
      file: error.file,
      limit: MAX_DICTIONARY_MEGABYTES,
    });
  if (isStorageFull(error)) return i18n.t('common.storageFull');
  return i18n.t('dictionary.reasons.unexpected', {
    file,
    cause: error instanceof Error ? error.message : String(error),
  });
}

async function pickAndAdd(): Promise<void> {
  const picked = await pickFiles({ multiple: true });
  if (!picked[0]) return;
  const { name } = picked[0];
  useAdding.setState({ words: 0, problems: [] });
  const { added, failures } = await import('./added-files')
    .then(({ addDictionaries }) => addDictionaries(picked, (words) => useAdding.setState({ words })))
    .catch((error: unknown) => ({ added: [], failures: [error] }));
  useAdding.setState({ words: null, problems: failures.map((error) => explain(error, name)) });
  for (const dictionary of added) toast(i18n.t('dictionary.added', { name: dictionary.name }));
  for (const file of picked) file.release?.();
}

export function AddDictionary({ kind }: { kind: 'primary' | 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const { words, problems } = useAdding();
  return (
    <>
      {problems.length > 0 && (
        <Banner
          problem
          glyph={CircleAlert}
          title={t('dictionary.refused')}
          message={problems.join('\n')}
          onDismiss={() => useAdding.setState({ problems: [] })}
        />
      )}
      <Button
        kind={kind}
        glyph={Plus}
        busy={words !== null}
        label={t(words === null ? 'dictionary.add' : 'dictionary.adding')}
        onPress={pickAndAdd}
      />
      <Text variant="small" tone="quiet" centred={words !== null}>
        {words === null ? t('dictionary.help') : t('dictionary.entries', { count: words })}
      </Text>
    </>
  );
}
