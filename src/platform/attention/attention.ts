import { AppState } from 'react-native';

/** Reports when the app is hidden or loses the focus, and when it has both again. Returns the way to stop. */
export function watchAttention(report: (attended: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => report(state === 'active'));
  return () => subscription.remove();
}
