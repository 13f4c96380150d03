import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Passage, Rect } from '@protocol';
import { addHighlight } from '@/data/highlights/highlights';
import type { LabelId } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { makeStyles, radius, shadow, space } from '@/ui';
import { DefinitionSheet, FirstSense } from '../dictionary';
import { useSave } from '../live';
import { Swatches } from './labels';
import { PassageActions } from './PassageActions';

const WIDTH = 312;
const USUAL_HEIGHT = 116;
/** Leaves the system's selection handles free. */
const CLEARANCE = 22;

interface SelectionMenuProps {
  bookId: string;
  /** Both are left out while nothing is selected. */
  passage?: Passage;
  rect?: Rect;
  /** With the id of the new highlight, if a note is to be written on it. */
  onDone(noteFor?: string): void;
}

/** A definition stays open when the selection goes, as it may once a sheet has taken the focus. */
export function SelectionMenu({ bookId, passage, rect, onDone }: SelectionMenuProps): ReactNode {
  const [lookedUp, setLookedUp] = useState<Passage | null>(null);
  const close = () => {
    setLookedUp(null);
    onDone();
  };
  if (lookedUp) return <DefinitionSheet bookId={bookId} passage={lookedUp} onClose={close} />;
  return (
    passage && rect && <Menu {...{ bookId, passage, rect, onDone }} onLookUp={() => setLookedUp(passage)} />
  );
}

function Menu({
  bookId,
  passage,
  rect,
  onLookUp,
  onDone,
}: Required<SelectionMenuProps> & { onLookUp(): void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const save = useSave();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const above = rect.y - height - CLEARANCE;
  const top =
    above > insets.top
      ? above
      : Math.min(rect.y + rect.height + CLEARANCE, window.height - insets.bottom - height - space.s);
  const left = Math.max(
    insets.left + space.xs,
    Math.min(window.width - insets.right - WIDTH - space.xs, rect.x + (rect.width - WIDTH) / 2),
  );

  async function highlight(labelId: LabelId, withNote = false): Promise<void> {
    let id = newId();
    if (
      await save(
        async (writer) => (id = await addHighlight(writer, id, bookId, passage, labelId, Date.now())),
      )
    )
      onDone(withNote ? id : undefined);
  }

  return (
    <View
      role="toolbar"
      aria-label={t('highlights.selection')}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.menu, { top, left }]}
    >
      <FirstSense text={passage.text} bookId={bookId} onPress={onLookUp} />
      <Swatches onChoose={highlight} />
      <PassageActions
        text={passage.text}
        bookId={bookId}
        first={{ glyph: NotebookPen, label: t('highlights.note'), act: () => highlight('yellow', true) }}
        onLookUp={onLookUp}
        onDone={() => onDone()}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  menu: {
    position: 'absolute',
    width: WIDTH,
    gap: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
}));
