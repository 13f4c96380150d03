import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../feature';
import { useRequest } from './request';

/** The book is drawn by the layer, whose surface outlives every screen: an iframe would reload if it were moved. */
export function ReaderScreen({
  route: {
    params: { bookId, look },
  },
}: ScreenProps<'Reader'>): null {
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) return;
    useRequest.setState({ request: { bookId, look } });
    return () => useRequest.setState({ request: null });
  }, [focused, bookId, look]);
  return null;
}
