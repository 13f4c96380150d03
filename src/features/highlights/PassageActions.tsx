import BookA from 'lucide-react-native/icons/book-a';
import Copy from 'lucide-react-native/icons/copy';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { copyText } from '@/platform/clipboard';
import { Icon, radius, space, TARGET, Text, toast, Touchable, type Glyph } from '@/ui';
import { openCardEditor } from '../cards';

/** More words than this are no entry of a dictionary. */
const MAX_LOOK_UP_WORDS = 3;

export interface Action {
  glyph: Glyph;
  label: string;
  act(): unknown;
}

interface PassageActionsProps {
  text: string;
  bookId: string;
  /** Stands before the others. */
  first: Action;
  onDone(): void;
}

export function PassageActions({ text, bookId, first, onDone }: PassageActionsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const term = text.replace(/^[\s"'“‘„«(]+|[\s.,;:!?"'”’»)]+$/g, '');
  const lookUp = {
    glyph: BookA,
    label: t('highlights.lookUp'),
    act: () =>
      Linking.openURL(
        `https://${i18n.language}.wiktionary.org/w/index.php?search=${encodeURIComponent(term)}`,
      ),
  };
  const others: Action[] = [
    {
      glyph: Copy,
      label: t('highlights.copy'),
      act: () => copyText(text).then((copied) => copied && toast(t('highlights.copied'))),
    },
    ...(term.split(/\s+/).length <= MAX_LOOK_UP_WORDS ? [lookUp] : []),
    { glyph: Quote, label: t('highlights.card'), act: () => openCardEditor({ text, bookId }) },
  ];

  return (
    <View style={styles.actions}>
      {[first, ...others].map(({ glyph, label, act }, index) => (
        <Touchable
          key={label}
          onPress={() => {
            act();
            if (index > 0) onDone();
          }}
          style={styles.action}
        >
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
