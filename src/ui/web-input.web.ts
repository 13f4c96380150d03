import type { KeyboardEvent, MouseEvent } from 'react';
import type { Pressing } from './web-input';

const SPACE_ROLES = ['checkbox', 'radio', 'switch', 'tab', 'menuitem'];

/** Adds right-click, and the space bar for the roles that react-native-web only presses on Enter. */
export function webInput({ role, onPress, onMenu }: Pressing): object {
  return {
    ...(onMenu && {
      onContextMenu(event: MouseEvent) {
        event.preventDefault();
        onMenu();
      },
    }),
    ...(SPACE_ROLES.includes(role) && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || event.target !== event.currentTarget) return;
        event.preventDefault();
        onPress?.();
      },
    }),
  };
}

/** A style that takes a view out of the tab order while it keeps its size. */
export const HIDDEN: object = { visibility: 'hidden' };

/** Props for a control whose transparent content shows once the Tab key reaches it. */
export const SEEN_ON_FOCUS: object = { dataSet: { seenOnFocus: '' } };
