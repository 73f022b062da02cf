import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_270_108 });

jest.mock('expo-video', () => jest.requireActual('./fakes/expoVideo'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
