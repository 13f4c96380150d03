import { AppState } from 'react-native';

/** Whether the app is in view and has the focus. At a launch a phone may not know yet, and then it is. */
export const isAttended = (): boolean => !['background', 'inactive'].includes(AppState.currentState ?? '');

/** Reports when the app is hidden or loses the focus, and when it has both again. Returns the way to stop. */
export function watchAttention(report: (attended: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => report(state === 'active'));
  // A book can finish opening after the app was left, and iOS can launch the app in the background.
  if (!isAttended()) report(false);
  return () => subscription.remove();
}
