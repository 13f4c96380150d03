import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

const useNotice = create<{ Notice: ComponentType | null }>(() => ({ Notice: null }));

/** Shows a component under the header of whichever `Screen` is in view. It takes room of its own, and covers nothing. */
export function useScreenNotice(Notice: ComponentType | null): void {
  useEffect(() => {
    useNotice.setState({ Notice });
    return () => useNotice.setState({ Notice: null });
  }, [Notice]);
}

export function ScreenNotice(): ReactNode {
  const { Notice } = useNotice();
  return useIsFocused() && Notice && <Notice />;
}
