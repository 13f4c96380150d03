import type { ReactNode } from 'react';

/** Phones show toasts natively. */
export const Toaster = (): ReactNode => null;
