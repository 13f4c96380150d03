import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface AnnouncementProps {
  words: string;
  /** They are said when they first appear too, and not only when they change. */
  urgent?: boolean;
}

/** Has a screen reader say some words. A phone's says nothing by itself for `role="alert"` or a text's `aria-live`. */
export function Announcement({ words, urgent }: AnnouncementProps): null {
  const said = useRef(urgent ? '' : words);
  useEffect(() => {
    if (words && words !== said.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    said.current = words;
  }, [words]);
  return null;
}
