import { keyPressOf } from '@/domain/reading-keys';
import type { KeyListener } from './keys';

export const HAS_KEYBOARD = true;

const FIELDS = 'input, textarea';
const CONTROLS = `${FIELDS}, button, a, [tabindex='0']`;
/** The elements that have a use of their own for a key. */
const CLAIMS: Record<string, string> = { ' ': CONTROLS, Enter: CONTROLS, Escape: 'textarea' };

/** Hears the keys that no field or dialog has a claim to. Returns the way to stop. */
export function watchKeys(listener: KeyListener): () => void {
  const listen = (event: KeyboardEvent) => {
    const press = keyPressOf(event);
    const isClaimed = (event.target as Element).closest?.(CLAIMS[event.key] ?? FIELDS);
    if (press && !isClaimed && !document.querySelector('[aria-modal]') && listener(press))
      event.preventDefault();
  };
  addEventListener('keydown', listen);
  return () => removeEventListener('keydown', listen);
}

/** A browser's back button belongs to its history. */
export const onBackButton = (_act: () => unknown) => (): void => {};

export function focusFirstControl(view: unknown): void {
  (view as HTMLElement | null)?.querySelector<HTMLElement>(CONTROLS)?.focus();
}
