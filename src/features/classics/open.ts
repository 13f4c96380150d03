import { StackActions } from '@react-navigation/native';
import { navigation, type StackRoutes } from '../routes';

type Name = 'Classic' | 'Classics';

export function isShowing<Screen extends Name>(name: Screen, params: StackRoutes[Screen]): boolean {
  const current = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
  return current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
}

/** Lays a screen over one of its own kind, so that Back retraces the way. A second tap adds nothing. */
export function pushScreen<Screen extends Name>(name: Screen, params: StackRoutes[Screen]): void {
  if (!isShowing(name, params)) navigation.dispatch(StackActions.push(name, params));
}
