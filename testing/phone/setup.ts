import { configure } from '@testing-library/react-native';
import { resetDevice } from './device';
import { resetFiles } from './files';
import './native-fetch';
import './native-files';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Query's own timer for unused results would keep Jest from ending.
jest.mock('@tanstack/react-query', () => {
  const actual = jest.requireActual('@tanstack/react-query');
  class QueryClient extends actual.QueryClient {
    constructor() {
      super({ defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } } });
    }
  }
  return { ...actual, QueryClient };
});

jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({
  __esModule: true,
  default: { show: (title) => void require('./device').device.toasts.push({ title }) },
}));

configure({ asyncUtilTimeout: 30_000 });
beforeEach(resetDevice);
beforeEach(resetFiles);
