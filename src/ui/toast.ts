import { AccessibilityInfo } from 'react-native';
import { showToast } from './show-toast';

/** A passing remark. What the reader has to act on belongs in a `Banner`. */
export function toast(
  title: string,
  { message, problem }: { message?: string; problem?: boolean } = {},
): void {
  showToast({ title, message, preset: problem ? 'error' : 'done', duration: problem ? 6 : 3 });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
