import type { LinkingOptions } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { Linking } from 'react-native';
import type { StackRoutes } from '@/features/routes';
import { LINK_PREFIX } from '@/platform/links';
import { FEATURE_SCREENS } from './features';
import { SettingsScreen } from './SettingsScreen';

export const TABS = [
  { name: 'Library', id: 'library', glyph: LibraryBig },
  { name: 'Highlights', id: 'highlights', glyph: Highlighter },
  { name: 'Stats', id: 'stats', glyph: ChartColumn },
] as const;

const SCREENS: typeof FEATURE_SCREENS = [
  ...FEATURE_SCREENS,
  ['Settings', { path: 'settings', component: () => SettingsScreen }],
];

export const TAB_SCREENS = TABS.flatMap((tab) => SCREENS.filter(([name]) => name === tab.name));
export const STACK_SCREENS = SCREENS.filter((screen) => !TAB_SCREENS.includes(screen));

export const isImmersive = (route: string | undefined): boolean =>
  SCREENS.some(([name, screen]) => name === route && screen.immersive);

const paths = (screens: typeof SCREENS) =>
  Object.fromEntries(screens.map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  // The default gives up after 150 ms, and a busy launch would then lose the link.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: paths(TAB_SCREENS) }, ...paths(STACK_SCREENS) },
  },
};
