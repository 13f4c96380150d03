import { createElement, memo, useEffect, useState, type ReactNode } from 'react';
import { FEATURES } from './features';

const LAYERS_DELAY_MS = 100;

/** Mounts the features' layers once the first screen is up, so that they don't delay it. */
export const Layers = memo(function Layers({ atOnce }: { atOnce: boolean }): ReactNode {
  const [due, setDue] = useState(atOnce);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), LAYERS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return <>{FEATURES.map((feature, key) => feature.layer && createElement(feature.layer(), { key }))}</>;
});
