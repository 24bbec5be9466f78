import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The stack navigator reads the deprecated InteractionManager at import, which warns once.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
void jest.requireActual('react-native').InteractionManager;
warnSpy.mockRestore();

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
jest.useFakeTimers();
configure({ asyncUtilTimeout: 2000 });
