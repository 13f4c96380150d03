import { TurboModuleRegistry } from 'react-native';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

// The root view crashes the app unless the library's native module was loaded before it renders. Importing the library
// does not load it, since Metro runs each of its files only when that is first used.
TurboModuleRegistry.get('RNGestureHandlerModule');
