import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect } from 'react';
import type { ScreenProps } from '../feature';
import { useRequest } from './request';

const isAsking = (routeKey: string): boolean => useRequest.getState().request?.routeKey === routeKey;

/** The book is drawn by the layer, whose surface outlives every screen: an iframe would reload if it were moved. */
export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>): null {
  const { bookId } = params;
  const key = useId();
  // A highlight whose words were not found has an empty locator.
  const look = params.look || undefined;
  const covered = !useIsFocused();
  useLayoutEffect(() => {
    if (covered && !isAsking(key)) return;
    useRequest.setState({ request: { routeKey: key, bookId, look, covered } });
  }, [key, bookId, look, covered]);
  useLayoutEffect(() => () => void (isAsking(key) && useRequest.setState({ request: null })), [key]);
  return null;
}
