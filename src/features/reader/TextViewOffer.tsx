import LetterText from 'lucide-react-native/icons/letter-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore as useStateOf } from 'zustand';
import { useTranslation } from '@/i18n';
import { Banner, Button } from '@/ui';
import type { AppearanceControl } from '../appearance';
import type { Reading } from './reading';

/** A reader who goes on for this many turns has declined. */
const TURNS_SHOWN = 5;

/** Offers the text view once for a book on a device: the first time that its pages show too small to read. */
export function TextViewOffer({
  reading,
  control,
}: {
  reading: Reading;
  control: AppearanceControl;
}): ReactNode {
  const { t } = useTranslation();
  const wouldHelp = useStateOf(
    reading.state,
    ({ place, abilities }) => abilities.hasTextView && !!place?.smallText,
  );
  const [offer, setOffer] = useState<'toCome' | 'shown' | 'answered'>('toCome');
  if (offer === 'toCome' && wouldHelp && !control.hasChosenView) setOffer('shown');
  if (offer === 'shown' && control.appearance.textView) setOffer('answered');
  useEffect(() => {
    if (offer === 'shown' && !control.hasChosenView) control.change({ textView: false }, true);
  }, [offer, control]);
  useEffect(() => {
    let turns = 0;
    if (offer === 'shown') return reading.onMove(() => ++turns === TURNS_SHOWN && setOffer('answered'));
  }, [offer, reading]);

  if (offer !== 'shown') return null;
  return (
    <Banner
      testID="text-view-offer"
      glyph={LetterText}
      title={t('reader.textView.offer')}
      onDismiss={() => setOffer('answered')}
    >
      <Button
        label={t('reader.appearance.textView')}
        onPress={() => control.change({ textView: true }, true)}
      />
    </Banner>
  );
}
