import { expect, test, type PreviewDriver } from '../dev/node/previewDriver';

// Notes count up from the newest row, so the text on screen gives the position in the result.
const INSERT_ROWS_SQL = `
  WITH RECURSIVE numbers (n) AS (SELECT 1000 UNION ALL SELECT n - 1 FROM numbers WHERE n > 1)
  INSERT INTO transactions (id, type, amount, category_id, payment_method_id, date, note,
    normalized_note, receipt_paths, created_at, updated_at)
  SELECT 'row-' || n, 'expense', 100, 'food', 'card', date('2026-05-18', -(n / 7) || ' days'),
    'Row ' || n, 'row ' || n, '[]', '2026-05-18T00:00:00.000Z', '2026-05-18T00:00:00.000Z'
  FROM numbers`;
const SCROLL_STEP = 1500;
const MAX_ROWS_PER_STEP = 30;

/** The number of the row that is closest to the middle of the screen. */
function getMiddleRowNumber({ page }: PreviewDriver): Promise<number> {
  return page
    .locator('[data-testid="transaction-list"] [aria-label^="Row "]')
    .evaluateAll((rows) => {
      const getDistance = (row: Element) => Math.abs(row.getBoundingClientRect().top - 450);
      const [middleRow] = rows.sort((first, second) => getDistance(first) - getDistance(second));
      return Number(/\d+/.exec(middleRow?.ariaLabel ?? '')?.[0]);
    });
}

/** Scrolls in steps until `targetRowNumber` is passed, and fails on a jump. */
async function scrollPastRow(app: PreviewDriver, targetRowNumber: number): Promise<number> {
  let rowNumber = await getMiddleRowNumber(app);
  const direction = Math.sign(targetRowNumber - rowNumber);
  await app.page.mouse.move(200, 450);
  while (Math.sign(targetRowNumber - rowNumber) === direction) {
    const previousRowNumber = rowNumber;
    await app.page.mouse.wheel(0, direction * SCROLL_STEP);
    await app.page.waitForTimeout(400);
    rowNumber = await getMiddleRowNumber(app);
    expect(Math.abs(rowNumber - previousRowNumber)).toBeLessThan(MAX_ROWS_PER_STEP);
  }
  return rowNumber;
}

test.slow();

test.beforeEach(async ({ app }) => {
  await app.openApp({ data: 'empty', sql: INSERT_ROWS_SQL });
  await app.openDrawerItem('Transactions');
  await expect(app.page.getByText('1,000 transactions')).toBeVisible();
});

test('the list scrolls past its row limit and back without a jump', async ({ app }) => {
  await scrollPastRow(app, 330);
  await scrollPastRow(app, 20);
  await app.page.mouse.wheel(0, -SCROLL_STEP);
  await expect(app.page.getByText('1,000 transactions')).toBeInViewport();
});

test('saving an edit keeps the scroll position', async ({ app }) => {
  const rowNumber = await scrollPastRow(app, 330);
  await app.pressButton(new RegExp(`^Row ${rowNumber}, `));
  await app.fillField('Note', 'Edited');
  await app.pressButton(/^Save/);
  await expect(app.getByRole('button', /^Edited, /)).toBeInViewport();
});
