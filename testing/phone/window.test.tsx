/** What the system draws and tells around the app's own views. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationBar } from 'expo-navigation-bar';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { schemeSetting } from '@/features/settings';
import { watchAttention } from '@/platform/attention';
import { matchStatusBar } from '@/platform/window';
import { launchApp } from './app';
import { standInSurface } from './book';

const ios = Platform.OS === 'ios';

beforeEach(() => void standInSurface());

async function expectBarIcons(style) {
  await waitFor(() => {
    const screens = screen.root.queryAll(({ props }) => props.statusBarStyle !== undefined);
    expect(screens.map(({ props }) => props.statusBarStyle)).toEqual([style]);
  });
  if (!ios) expect(navigationBar.buttons).toBe(style);
}

it('matches the system’s bars to the app, and to a page with colours of its own while that is up', async () => {
  await launchApp();
  await expectBarIcons('dark');
  await act(async () => schemeSetting.set('dark'));
  await expectBarIcons('light');

  let leavePage;
  await act(async () => void (leavePage = matchStatusBar(false)));
  await act(async () => schemeSetting.set('light'));
  await act(async () => schemeSetting.set('dark'));
  await expectBarIcons('dark');
  await act(async () => leavePage());
  await expectBarIcons('light');
});

it('gives the tabs roles that each system knows', async () => {
  await launchApp();
  const tab = await screen.findByRole(ios ? 'button' : 'tab', { name: 'Library', selected: true });
  expect(tab.parent.props).toMatchObject(ios ? { accessibilityRole: 'tabbar' } : { role: 'tablist' });
});

it('says each new step of the welcome', async () => {
  const say = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await launchApp({ onboarded: false });
  await fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(say).toHaveBeenCalledTimes(2));
  for (const [words] of say.mock.calls) expect(screen.getByText(words)).toBeOnTheScreen();
});

it('tells a watcher that starts in the background that nobody is there', () => {
  AppState.currentState = 'background';
  const report = jest.fn();
  watchAttention(report)();
  expect(report.mock.calls).toEqual([[false]]);
});
