import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore as useStateOf } from 'zustand';
import { StoreContext } from '@/features/live';
import { languageSetting, schemeSetting } from '@/features/settings';
import { deviceLanguage, i18n } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { dressWindow, revealWindow } from '@/platform/window';
import { Box, nextPaint, PALETTES, ThemeScope, type Scheme } from '@/ui';
import type { Launch } from './launch';
import { Navigator } from './Navigator';
import { CrashBoundary, Trouble } from './Trouble';

/** A browser tells its safe area only later, and without a first guess nothing would be rendered until then. */
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function useScheme(): Scheme {
  const chosen = useDeviceSetting(schemeSetting);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

function useLanguage(): string {
  const chosen = useDeviceSetting(languageSetting);
  const locales = useLocales();
  const language = chosen === 'system' ? deviceLanguage(locales) : chosen;
  useLayoutEffect(() => void (i18n.language === language || i18n.changeLanguage(language)), [language]);
  return language;
}

export function App({ launch }: { launch: Launch }): ReactNode {
  const scheme = useScheme();
  const language = useLanguage();
  const { state, retry } = useStateOf(launch);
  const { store, queries, onDrawn } = (typeof state === 'object' && state) || {};
  const palette = PALETTES[scheme];

  useLayoutEffect(() => dressWindow({ ...palette, language }), [palette, language]);
  useEffect(() => {
    if (state) revealWindow();
  }, [state]);
  useEffect(() => void (onDrawn && nextPaint().then(onDrawn)), [onDrawn]);
  // This runs after the screens have unmounted, so their last writes are in the queue before the store closes.
  useEffect(
    () => () => {
      setTimeout(() => {
        queries?.clear();
        void store?.close();
      });
    },
    [store, queries],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
      <ThemeScope scheme={scheme}>
        <Box style={{ flex: 1, backgroundColor: palette.paper }}>
          {typeof state === 'string' && <Trouble cause={state} onAction={retry} />}
          {state && typeof state === 'object' && (
            <StoreContext value={state.store}>
              <QueryClientProvider client={state.queries}>
                <CrashBoundary>
                  {(recovered) => <Navigator launchRoute={recovered ? { name: 'Tabs' } : state.route} />}
                </CrashBoundary>
              </QueryClientProvider>
            </StoreContext>
          )}
        </Box>
      </ThemeScope>
    </SafeAreaProvider>
  );
}
