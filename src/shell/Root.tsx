import { useState, type ReactNode } from 'react';
import { App } from './App';
import { beginLaunch } from './launch';

/** Android can mount the root again in the same script, so each mount is a launch. */
export function Root(): ReactNode {
  const [launch] = useState(beginLaunch);
  return <App launch={launch} />;
}
