/** The sentence where the reader stopped. Only the screen is known, so it is its first: from there nothing is skipped. */
import { useEffect, useEffectEvent } from 'react';
import type { Place } from '@protocol';
import type { Focus } from '@/domain/focus';
import { firstWholeSentence } from '@/domain/whole-sentence';
import { bookSurface } from '@/platform/surface';
import { usePage } from './presence';

/** So that the search never holds up the drawing of a turn. */
const AFTER_TURN_MS = 150;

/** When the return that was last marked happened. */
let markedReturn: number | null = null;

/** A page that has closed or failed meanwhile has nothing to mark, which loses nothing. */
export function markSentence(): void {
  const { sentence } = usePage.getState();
  if (sentence) bookSurface.call('flash', sentence.locator).catch(console.warn);
}

/** Keeps the sentence at hand during a Focus, since a hidden page can't be asked, and marks it on a return. */
export function useSentence(
  focus: Focus | null,
  bookId: string,
  { locator, quote: { before } }: Place,
): void {
  const running = focus !== null;
  const backAt = focus?.absences?.findLast(({ to }) => to !== null)?.to ?? null;
  const markOnce = useEffectEvent(() => {
    if (backAt === null || backAt === markedReturn) return;
    markedReturn = backAt;
    markSentence();
  });

  useEffect(() => {
    if (!running) return usePage.setState({ sentence: null });
    let wanted = true;
    async function find(): Promise<void> {
      const sentences = await bookSurface.call('sentences', { after: null });
      if (!wanted) return;
      const whole = firstWholeSentence(before, sentences);
      const marked = whole ?? sentences[0];
      usePage.setState({ sentence: marked ? { bookId, locator: marked.locator, text: whole?.text } : null });
      markOnce();
    }
    // Without a sentence, the notification has the last lines.
    const timer = setTimeout(() => find().catch(console.warn), AFTER_TURN_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [running, bookId, locator, before, backAt]);
}
