import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { restoreHighlight, type Highlight } from '@/data/highlights/highlights';
import { SECOND_MS } from '@/domain/duration';
import { useTranslation } from '@/i18n';
import { Banner, Button, Floating, space } from '@/ui';
import { useSave } from '../live';

/** Long enough to reach the button by keyboard or screen reader. */
const OFFER_MS = 20 * SECOND_MS;

const useDeleted = create<{ deleted: Highlight | null }>(() => ({ deleted: null }));

/** Offers to bring back a highlight that was just deleted. Null withdraws the offer. */
export const offerUndo = (deleted: Highlight | null): void => useDeleted.setState({ deleted });

export function UndoBanner(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { deleted } = useDeleted();
  useEffect(() => {
    if (!deleted) return;
    const timer = setTimeout(() => offerUndo(null), OFFER_MS);
    return () => clearTimeout(timer);
  }, [deleted]);
  if (!deleted) return null;

  const undo = async () => (await save((writer) => restoreHighlight(writer, deleted))) && offerUndo(null);
  return (
    <Floating>
      <Banner floating glyph={Trash} title={t('highlights.deleted')} onDismiss={() => offerUndo(null)}>
        <Button
          kind="plain"
          label={t('highlights.undo')}
          onPress={undo}
          style={{ alignSelf: 'flex-start', marginLeft: -space.m, marginBottom: -space.s }}
        />
      </Banner>
    </Floating>
  );
}
