import { createElement, memo, useState, type ReactNode } from 'react';
import { reader, useBookIsUp } from '@/features/reader';
import { useAfterFirstPaint } from '@/ui';
import { Toaster } from '@/ui/Toaster';
import { LAYER_ORDER } from './features';
import { isImmersive } from './screens';
import { UpdateOffer } from './UpdateOffer';

const FeatureLayers = memo(function FeatureLayers(): ReactNode {
  return <>{LAYER_ORDER.map((feature, key) => feature.layer && createElement(feature.layer(), { key }))}</>;
});

/** What lies over the screens. It waits until the first screen is up, which at a launch into a book is the book's page. */
export function Layers({ route }: { route: string | undefined }): ReactNode {
  const immersive = isImmersive(route);
  const bookIsUp = useBookIsUp();
  const firstScreenIsUp = useAfterFirstPaint(route !== 'Reader' || bookIsUp);
  const [readerIsNeeded, setReaderIsNeeded] = useState(immersive);
  if ((immersive || firstScreenIsUp) && !readerIsNeeded) setReaderIsNeeded(true);
  return (
    <>
      {readerIsNeeded && <Toaster />}
      {readerIsNeeded && reader.layer && createElement(reader.layer())}
      {firstScreenIsUp && <FeatureLayers />}
      {firstScreenIsUp && <UpdateOffer hidden={immersive} />}
    </>
  );
}
