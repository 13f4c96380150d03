import { StackActions } from '@react-navigation/native';
import { navigation, type StackRoutes } from '../routes';

/** Lays a screen over one of its own kind, so that Back retraces the way. A second tap adds nothing. */
export function pushScreen<Name extends 'Classic' | 'Classics'>(name: Name, params: StackRoutes[Name]): void {
  const current = navigation.getCurrentRoute();
  if (current?.name !== name || JSON.stringify(current.params) !== JSON.stringify(params))
    navigation.dispatch(StackActions.push(name, params));
}
