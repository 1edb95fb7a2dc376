import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

/** Every test starts on Monday 1 March 2027 at 09:00 UTC. */
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
});
