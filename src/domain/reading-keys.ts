/** What each key does while a book is open. The app and the surface both ask here, whichever has the focus. */
import * as v from 'valibot';

export const KeyPressSchema = v.object({
  key: v.string(),
  shift: v.boolean(),
  /** Ctrl or ⌘. */
  command: v.boolean(),
  /** The key is being held down. */
  repeat: v.boolean(),
});
export type KeyPress = v.InferOutput<typeof KeyPressSchema>;

/** What the surface does to the page. */
const PAGE_KEYS = {
  ' ': 'forward',
  'Shift+ ': 'backward',
  PageDown: 'forward',
  PageUp: 'backward',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
  'Shift+ArrowLeft': 'selectLeft',
  'Shift+ArrowRight': 'selectRight',
  'Shift+ArrowUp': 'selectUp',
  'Shift+ArrowDown': 'selectDown',
  s: 'select',
  '+': 'zoomIn',
  '=': 'zoomIn',
  '-': 'zoomOut',
} as const;
export type PageAction = (typeof PAGE_KEYS)[keyof typeof PAGE_KEYS];

/** What the app does around the page. */
export const COMMAND_KEYS = {
  m: 'controls',
  c: 'contents',
  '/': 'search',
  'Command+f': 'search',
  b: 'bookmark',
  a: 'appearance',
  r: 'speech',
  k: 'playOrPause',
  MediaPlayPause: 'playOrPause',
  j: 'previousSentence',
  MediaTrackPrevious: 'previousSentence',
  MediaTrackNext: 'nextSentence',
  MediaStop: 'stopSpeech',
  f: 'focus',
  p: 'park',
  '?': 'shortcuts',
  Enter: 'selectionMenu',
  Escape: 'leave',
} as const;
export type Command = (typeof COMMAND_KEYS)[keyof typeof COMMAND_KEYS];

/** Some keyboards need Shift to type "/" or "+", so it counts only with keys that type no sign. */
function lookUp<Value>(keys: Record<string, Value>, { key, shift, command }: KeyPress): Value | undefined {
  const shifted = shift && (key === ' ' || key.length > 1);
  return keys[`${command ? 'Command+' : ''}${shifted ? 'Shift+' : ''}${key}`];
}

export const pageActionOf = (press: KeyPress): PageAction | undefined => lookUp(PAGE_KEYS, press);

/** A held key gives its command once. */
export const commandOf = (press: KeyPress): Command | undefined =>
  press.repeat ? undefined : lookUp(COMMAND_KEYS, press);

/** Null with Alt, whose keys belong to the system. */
export function keyPressOf(
  event: Pick<KeyboardEvent, 'key' | 'shiftKey' | 'ctrlKey' | 'metaKey' | 'altKey' | 'repeat'>,
): KeyPress | null {
  const { key, shiftKey, ctrlKey, metaKey, altKey, repeat } = event;
  return altKey ? null : { key, shift: shiftKey, command: ctrlKey || metaKey, repeat };
}
