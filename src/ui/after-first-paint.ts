import { startTransition, useEffect, useState } from 'react';

/** Resolves once the next frame has been drawn. */
const nextPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Turns true once what is `ready` has been drawn. What it then adds is rendered in slices, which give way to input. */
export function useAfterFirstPaint(ready: boolean): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    if (ready) void nextPaint().then(() => startTransition(() => setPainted(true)));
  }, [ready]);
  return painted;
}
