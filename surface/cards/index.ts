import type { cardCalls, Emit, Handlers } from '@protocol';

export function createCardHandlers(_emit: Emit): Handlers<keyof typeof cardCalls> {
  return {};
}
