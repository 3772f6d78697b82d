// Registers expo-router's mocks of gesture-handler and expo-linking.
import 'expo-router/testing-library';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// Jest has no `require.context`; expo-router's stand-in reads the same routes.
jest.mock('../../utils/routeContext', () => ({
  __esModule: true,
  default: require('expo-router/testing-library').getMockContext('./app'),
}));

beforeEach(() => {
  jest.useFakeTimers();
});
