import { listPossibleDateOrders, parseDateCell } from '../../../src/domain/csv/dateCells';

describe('parseDateCell', () => {
  test.each([
    '2025-09-04',
    '2025/9/4',
    '2025.09.04',
    '20250904',
    '2025年9月4日',
    '2025-09-04 23:59:10',
    '2025-09-04T23:59:10.123Z',
    '2025-09-04T00:10:00+05:30',
    '4 Sep 2025',
    '04-SEP-25',
    '4th September, 2025',
    'Sept. 4, 2025 at 9:15 PM',
    'Thursday, September 4, 2025',
  ])('reads %s as 4 September 2025 in every order', (cell) => {
    expect(parseDateCell(cell)).toEqual({
      dayFirst: '2025-09-04',
      monthFirst: '2025-09-04',
      yearFirst: '2025-09-04',
    });
  });

  test.each(['04/09/2025', '4.9.2025', '04-09-25', '4/9/2025 9:15 am'])(
    'gives both readings of %s',
    (cell) => {
      expect(parseDateCell(cell)).toMatchObject({
        dayFirst: '2025-09-04',
        monthFirst: '2025-04-09',
      });
    },
  );

  test('reads the two-digit year 99 as 1999', () => {
    expect(parseDateCell('31/12/99').dayFirst).toBe('1999-12-31');
  });

  test.each(['', 'today', '2024-13-01', '2024-02-30', '31/04/2025', '4 Sep', '45904', '4 Ma 2025'])(
    'returns null for "%s"',
    (cell) => {
      expect(parseDateCell(cell)).toBeNull();
    },
  );
});

describe('listPossibleDateOrders', () => {
  test.each([
    [['04/09/2025', '23/09/2025'], ['dayFirst']],
    [['04/09/2025', '09/23/2025'], ['monthFirst']],
    [['04/09/25', '23/09/25'], ['dayFirst']],
    [['04/04/2025', '2025-09-04'], ['dayFirst']],
    [['23/09/2025', '24/09/2025', '09/25/2025'], ['dayFirst']],
    [
      ['04/09/2025', '05/09/2025'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['23/09/2025', '24/09/2025', '09/25/2025', '04/09/2025'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['25/09/04', '25/09/23'],
      ['dayFirst', 'yearFirst'],
    ],
  ])('%j allows %j', (cells, expectedOrders) => {
    expect(listPossibleDateOrders(cells.map(parseDateCell))).toEqual(expectedOrders);
  });
});
