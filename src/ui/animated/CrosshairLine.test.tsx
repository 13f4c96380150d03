import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// Jest has no runtime for worklets, which the gestures would bind themselves to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The chart passes dependencies to its hooks, which only the web needs.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

it('loads the gestures’ native module before Android’s root view, and draws days without pages as a line', async () => {
  const load = jest.spyOn(TurboModuleRegistry, 'get');
  const { CrosshairLine } = require('./CrosshairLine');
  expect(load.mock.calls.flat().includes('RNGestureHandlerModule')).toBe(Platform.OS === 'android');

  await render(<CrosshairLine values={[0, 0, 0]} height={100} onPoint={() => {}} />);
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300 } } });
  // Android crashes on a path that holds NaN.
  const [line] = screen.root.queryAll(({ type }) => type === 'RNSVGPath');
  expect(line.props.d).toMatch(/^M0,92[C\d,]+300,92$/);
});
