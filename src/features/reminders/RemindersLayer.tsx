import { useEffect, type ReactNode } from 'react';
import { useStore } from '../live';
import { keepReminders } from './keep-reminders';

export function RemindersLayer(): ReactNode {
  const store = useStore();
  useEffect(() => keepReminders(store), [store]);
  return null;
}
