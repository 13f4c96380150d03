import type { KeyListener } from './keys';

export const HAS_KEYBOARD = true;

/** Hears the keys that no field or dialog has a claim to. Returns the way to stop. */
export function watchKeys(listener: KeyListener): () => void {
  const listen = (event: KeyboardEvent) => {
    const claims =
      event.key === ' ' ? 'input, textarea, [role]' : event.key === 'Escape' ? 'textarea' : 'input, textarea';
    if (event.altKey || document.querySelector('[aria-modal]') || (event.target as Element).closest(claims))
      return;
    if (listener({ key: event.key, command: event.ctrlKey || event.metaKey })) event.preventDefault();
  };
  addEventListener('keydown', listen);
  return () => removeEventListener('keydown', listen);
}
