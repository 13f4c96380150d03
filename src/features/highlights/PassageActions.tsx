import BookA from 'lucide-react-native/icons/book-a';
import Copy from 'lucide-react-native/icons/copy';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { copyText } from '@/platform/clipboard';
import { Icon, radius, space, TARGET, Text, toast, Touchable, type Glyph } from '@/ui';
import { openCardEditor } from '../cards';
import { canLookUp } from '../dictionary';

interface Action {
  glyph: Glyph;
  label: string;
  act(): unknown;
}

interface PassageActionsProps {
  text: string;
  bookId: string;
  /** Stands before the others. */
  first: Action;
  onLookUp(): void;
  onDone(): void;
}

export function PassageActions({ text, bookId, first, onLookUp, onDone }: PassageActionsProps): ReactNode {
  const { t } = useTranslation();
  const thenDone = (act: () => unknown) => () => {
    act();
    onDone();
  };
  const actions: Action[] = [
    first,
    {
      glyph: Copy,
      label: t('highlights.copy'),
      act: thenDone(() => copyText(text).then((copied) => copied && toast(t('highlights.copied')))),
    },
    ...(canLookUp(text) ? [{ glyph: BookA, label: t('highlights.lookUp'), act: onLookUp }] : []),
    { glyph: Quote, label: t('highlights.card'), act: thenDone(() => openCardEditor({ text, bookId })) },
  ];

  return (
    <View style={styles.actions}>
      {actions.map(({ glyph, label, act }) => (
        <Touchable key={label} onPress={act} style={styles.action}>
          <Icon glyph={glyph} size={19} />
          <Text variant="caption" centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs + 2,
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
});
