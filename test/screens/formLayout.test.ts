import { calculateFormLayout } from '../../src/screens/TransactionForm/formLayout';

const PLAIN_CONTENT = { hasBanner: false, hasSuggestions: false };

test.each([
  [
    { width: 390, height: 773, fontScale: 1 },
    { isCompact: false, categoryRowCount: 2 },
  ],
  [
    { width: 390, height: 773, fontScale: 2 },
    { hasTypeTabs: true, categoryRowCount: 1 },
  ],
  [
    { width: 375, height: 647, fontScale: 1 },
    { hasTypeTabs: true, categoryColumnCount: 5 },
  ],
  [
    { width: 360, height: 568, fontScale: 1 },
    { hasTypeTabs: false, hasCategoryTiles: true },
  ],
  [
    { width: 320, height: 497, fontScale: 1 },
    { hasTypeTabs: false, hasCategoryTiles: false },
  ],
])('calculateFormLayout for the safe area %j returns %j', (safeArea, expectedLayout) => {
  expect(calculateFormLayout(safeArea, PLAIN_CONTENT)).toMatchObject(expectedLayout);
});

test('calculateFormLayout drops a category row for a banner', () => {
  const safeArea = { width: 390, height: 773, fontScale: 1 };

  const layout = calculateFormLayout(safeArea, { ...PLAIN_CONTENT, hasBanner: true });

  expect(layout.categoryRowCount).toBe(1);
});
