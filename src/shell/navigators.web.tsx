/**
 * The routers of the phones' navigators, under a view that only shows the focused screen. In a browser the stock views
 * add headers, animation and measuring that the app does not use, and they take an eighth of a launch.
 */
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Router = Parameters<typeof useNavigationBuilder>[0];
type Props = Parameters<typeof useNavigationBuilder>[1] & {
  tabBar?(props: { state: NavigationState }): ReactNode;
};

function navigatorOver(router: Router): () => unknown {
  return createNavigatorFactory(function Navigator({ tabBar, ...options }: Props): ReactNode {
    const { state, descriptors, NavigationContent } = useNavigationBuilder(router, options);
    const focused = state.routes[state.index]?.key;
    // A screen is built when it is first shown, and kept for as long as it is in the state.
    const [seen, setSeen] = useState([focused]);
    const routes = state.routes.filter(({ key }) => seen.includes(key));
    if (!seen.includes(focused)) setSeen([...routes.map(({ key }) => key), focused]);

    return (
      <NavigationContent>
        {routes.map(({ key }) => (
          <View
            key={key}
            aria-hidden={key !== focused}
            style={key === focused ? styles.shown : styles.hidden}
          >
            {descriptors[key]?.render()}
          </View>
        ))}
        {tabBar?.({ state })}
      </NavigationContent>
    );
  });
}

export const createBottomTabNavigator = navigatorOver(TabRouter as Router);
export const createNativeStackNavigator = navigatorOver(StackRouter as Router);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
