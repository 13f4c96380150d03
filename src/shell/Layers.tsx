import { createElement, memo, useState, type ReactNode } from 'react';
import { useAfterFirstPaint } from '@/ui';
import { Toaster } from '@/ui/Toaster';
import { FEATURES } from './features';
import { UpdateOffer } from './UpdateOffer';

const FeatureLayers = memo(function FeatureLayers(): ReactNode {
  return <>{FEATURES.map((feature, key) => feature.layer && createElement(feature.layer(), { key }))}</>;
});

/** What lies over the screens. It waits until the first screen is up, unless that screen is the reader. */
export function Layers({ immersive }: { immersive: boolean }): ReactNode {
  const [needed, setNeeded] = useState(immersive);
  if (immersive && !needed) setNeeded(true);
  if (!useAfterFirstPaint(true) && !needed) return null;
  return (
    <>
      <Toaster />
      <FeatureLayers />
      <UpdateOffer hidden={immersive} />
    </>
  );
}
