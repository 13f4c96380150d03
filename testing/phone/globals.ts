/** The polyfills that a phone's bundle runs first. jest-expo's own set-up then adds Expo's, as the bundle does. */
jest.requireActual(require.resolve('expo/package.json').replace('package.json', 'virtual/streams.js'));
jest.requireActual('react-native/src/private/setup/setUpDOM').default();
jest.requireActual('react-native/Libraries/Core/setUpXHR');
jest.requireActual('react-native/Libraries/Core/setUpNavigator');
