/**
 * Makes a trigger for work that must not overlap itself. Triggers during a run lead to one more run,
 * and none starts once the signal is aborted. It is for work that only derives something from the records, such as an
 * index or the reminders: a run that fails loses nothing, and the next trigger does it all again. With
 * `pauseMs`, a run waits that long after the one before, so that the many changes of an import lead to few.
 */
export function inTurn(work: () => Promise<void>, signal: AbortSignal, pauseMs = 0): () => void {
  let last = Promise.resolve();
  let waiting = false;
  return () => {
    if (waiting) return;
    waiting = true;
    last = last
      .then(() => {
        waiting = false;
        return signal.aborted ? undefined : work();
      })
      .catch(console.error);
    if (pauseMs > 0) last = last.then(() => new Promise((resolve) => setTimeout(resolve, pauseMs)));
  };
}
