import type { ReactNode } from 'react';
import { App } from './App';
import { beginLaunch } from './launch';

/** It begins before React does, so that the first render can already be the Library. */
const launch = beginLaunch();

export const Root = (): ReactNode => <App launch={launch} />;
