import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LaunchRoute } from '@/features/feature';
import { navigation } from '@/features/routes';
import { useStatusBarStyle } from '@/platform/window';
import { guardLastTap, usePalette, useReducedMotion, useWide } from '@/ui';
import { Layers } from './Layers';
import { createBottomTabNavigator, createNativeStackNavigator } from './navigators';
import { isImmersive, linking, STACK_SCREENS, TAB_SCREENS } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={({ state }) => <TabBar state={state} />}
      screenOptions={{ headerShown: false }}
      backBehavior="history"
    >
      {TAB_SCREENS.map(([name, screen]) => (
        <Tab.Screen key={name} name={name} getComponent={screen.component as () => ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

/** Screens that belong to an entry of the sidebar, rather than to the tab under them. */
const SECTIONS: Record<string, string | undefined> = {
  Classics: 'Classics',
  Classic: 'Classics',
  Settings: 'Settings',
  ReadingSettings: 'Settings',
};

function sectionOf(state: NavigationState | undefined): string {
  const [tabs, over] = state?.routes ?? [];
  return SECTIONS[over?.name ?? ''] ?? tabs?.state?.routes[tabs.state.index ?? 0]?.name ?? 'Library';
}

export function Navigator({ launchRoute }: { launchRoute: LaunchRoute | null }): ReactNode {
  const palette = usePalette();
  const wide = useWide();
  const still = useReducedMotion() || wide;
  const statusBarStyle = useStatusBarStyle();
  const [state, setState] = useState<NavigationState>();
  const immersive = isImmersive(state?.routes[state.index]?.name);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: { ...DefaultTheme.colors, background: palette.paper },
    }),
    [palette],
  );
  const stack = useMemo(
    () => (
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle,
          animation: still ? 'none' : 'default',
          // From iOS 26 on, a swipe from anywhere would go back, also one on a slider. The one from the edge stays.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACK_SCREENS.map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen.component as () => ComponentType}
            options={screen.immersive ? { gestureEnabled: false, animation: 'none' } : {}}
          />
        ))}
      </Stack.Navigator>
    ),
    [still, statusBarStyle],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      initialState={
        launchRoute
          ? { routes: launchRoute.name === 'Tabs' ? [launchRoute] : [{ name: 'Tabs' }, launchRoute] }
          : undefined
      }
      onReady={() => setState(navigation.getRootState())}
      onStateChange={(next) => (guardLastTap(), setState(next))}
    >
      <View style={styles.window}>
        {wide && state && !immersive && <Sidebar section={sectionOf(state)} />}
        {/* A phone would otherwise drop this view while it is not hidden, and move the stack each time a book opens. */}
        <View
          collapsable={false}
          style={styles.fill}
          aria-hidden={state?.routes[state.index]?.name === 'Reader'}
        >
          {stack}
        </View>
        {state && <Layers route={state.routes[state.index]?.name} />}
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
