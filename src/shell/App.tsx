import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import { nightSetting } from '@/features/appearance';
import { StoreContext } from '@/features/live';
import { languageSetting, schemeSetting } from '@/features/settings';
import { deviceLanguage, i18n } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { matchWindow, revealWindow } from '@/platform/window';
import { PALETTES, SafeArea, SecondTapGuard, ThemeScope, type Scheme } from '@/ui';
import type { Launch } from './launch';
import { Navigator } from './Navigator';
import { CrashBoundary, Rebuilding, Trouble } from './Trouble';

function useScheme(): Scheme {
  const chosen = useDeviceSetting(schemeSetting);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const night = useDeviceSetting(nightSetting);
  if (chosen !== 'system') return chosen;
  return night ? 'dark' : system;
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
  const { store, queries } = state.stage === 'running' ? state : {};
  const palette = PALETTES[scheme];

  useLayoutEffect(() => matchWindow({ ...palette, language }), [palette, language]);
  useEffect(() => {
    if (state.stage !== 'opening') revealWindow();
  }, [state]);
  // This runs after the screens have unmounted, so their last writes are in the queue before the store closes.
  useEffect(
    () => () => {
      setTimeout(() => {
        queries?.clear();
        // What could not be written has been reported, and nothing else is lost if closing fails.
        store?.close().catch(console.warn);
      });
    },
    [store, queries],
  );

  return (
    <SafeArea>
      <ThemeScope scheme={scheme}>
        <View style={{ flex: 1, backgroundColor: palette.paper }}>
          {state.stage === 'rebuilding' && <Rebuilding />}
          {state.stage === 'stopped' && (
            <Trouble cause={state.cause} detail={state.detail} onAction={retry} />
          )}
          {state.stage === 'running' && (
            <StoreContext value={state.store}>
              <QueryClientProvider client={state.queries}>
                <CrashBoundary>
                  {(recovered) => <Navigator launchRoute={recovered ? { name: 'Tabs' } : state.route} />}
                </CrashBoundary>
              </QueryClientProvider>
            </StoreContext>
          )}
          <SecondTapGuard />
        </View>
      </ThemeScope>
    </SafeArea>
  );
}
