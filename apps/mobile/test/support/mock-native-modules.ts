jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-network', () => ({
  useNetworkState: jest.fn(() => ({ isInternetReachable: true })),
}));
jest.mock('react-native-maps', () => jest.requireActual('./native-maps-mock'));
jest.mock('react-native-sortables', () =>
  jest.requireActual('./sortables-mock')
);
// Metro bundles the source, whose gesture callbacks Babel turns into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable'
  )
);
jest.mock('react-native-svg', () => jest.requireActual('./native-svg-mock'));
