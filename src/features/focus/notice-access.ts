import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { notifications, type NoticeAccess } from '@/platform/notifications';

/** Counts the answers to the system's question. iOS drops what was scheduled before it was allowed. */
export const accessChanges = createStore(() => 0);

export async function askForNotices(): Promise<void> {
  await notifications.ask();
  accessChanges.setState((count) => count + 1);
}

/** Undefined while it loads. */
export function useNoticeAccess(): NoticeAccess | undefined {
  const [access, setAccess] = useState<NoticeAccess>();
  useEffect(() => {
    const check = () => void notifications.access().then(setAccess);
    check();
    const appState = AppState.addEventListener('change', check);
    const stop = accessChanges.subscribe(check);
    return () => {
      appState.remove();
      stop();
    };
  }, []);
  return access;
}
