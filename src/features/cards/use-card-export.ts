import { base64 } from '@scure/base';
import { useEffect, useState } from 'react';
import type { CardMode } from '@protocol';
import type { Card } from '@/domain/card';
import { useTranslation } from '@/i18n';
import { saveMedia, shareMedia } from '@/platform/photos';
import type { Surface } from '@/platform/surface';
import { toast } from '@/ui';
import { reportFailedSave } from '../live';
import { navigation } from '../routes';
import { useEntitlement } from '../subscription';

const CHUNK_BYTES = 512 * 1024;
const FILE_KINDS = {
  image: { extension: 'png', type: 'image/png' },
  video: { extension: 'mp4', type: 'video/mp4' },
};

interface CardExport {
  /** Null while nothing is being exported. */
  making: CardMode | null;
  progress: number;
  start(mode: CardMode, to: 'save' | 'share'): void;
}

export function useCardExport(surface: Surface, card: Card): CardExport {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const [progress, setProgress] = useState(0);
  const [making, setMaking] = useState<CardMode | null>(null);
  useEffect(() => surface.on('exportProgress', setProgress), [surface]);
  const refuse = (reason: 'noEncoder' | 'noPermission') =>
    toast(t('common.notSaved'), { message: t(`cards.${reason}`), problem: true });

  async function run(mode: CardMode, to: 'save' | 'share'): Promise<void> {
    const made = await surface.call('exportCard', { card, mode });
    if ('refusal' in made) return made.refusal === 'cancelled' ? undefined : refuse(made.refusal);
    const content = new Uint8Array(made.bytes);
    for (let start = 0; start < made.bytes; start += CHUNK_BYTES) {
      content.set(
        base64.decode(await surface.call('readExport', { start, end: start + CHUNK_BYTES })),
        start,
      );
    }
    const { extension, type } = FILE_KINDS[mode];
    const media = {
      name: `${(card.covers ? card.text : card.title) || t('cards.text')}.${extension}`,
      type,
      content,
    };
    if (to === 'share') return shareMedia(media);
    return (await saveMedia(media)) ? toast(t('cards.saved')) : refuse('noPermission');
  }

  return {
    making,
    progress,
    start(mode, to) {
      if (!entitlement) return navigation.navigate('Paywall');
      setProgress(0);
      setMaking(mode);
      void run(mode, to)
        .catch(reportFailedSave)
        .finally(() => setMaking(null));
    },
  };
}
