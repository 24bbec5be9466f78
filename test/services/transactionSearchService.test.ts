import fc from 'fast-check';

import { addDaysToDate } from '../../src/domain/dates';
import {
  buildListItems,
  extendBounds,
  INITIAL_BOUNDS,
  MAX_WINDOW_SIZE,
} from '../../src/domain/transactionWindow';
import {
  loadTransactionWindow,
  searchTransactions,
} from '../../src/services/transactionSearchService';
import { deleteTransactions } from '../../src/services/transactionService';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function saveNotes(notes) {
  return saveTransactions(
    context,
    notes.map((note) => ({ note })),
  );
}

function runSearch(searchText, conditions = {}) {
  return searchTransactions(context.database, { searchText, ...conditions });
}

function loadWindow(bounds = INITIAL_BOUNDS, filter = {}) {
  return loadTransactionWindow(context.database, filter, bounds);
}

function getNotes({ transactions }) {
  return transactions.map(({ note }) => note);
}

async function findNotes(searchText, conditions) {
  const { filter } = await runSearch(searchText, conditions);
  return getNotes(await loadWindow(INITIAL_BOUNDS, filter));
}

describe('search', () => {
  test.each([
    ['eclair', 'Éclair'],
    ['ψωμί', 'ΨΩΜΙ'],
    ['home taxi', 'Taxi home'],
    ['%', '50% off'],
    ['_', 'a_b'],
    ["o'neill", 'O’Neill'],
  ])('%s finds only %s', async (searchText, expectedNote) => {
    await saveNotes(['Éclair', 'ΨΩΜΙ', 'Taxi home', 'Taxi out', '50% off', 'a_b', 'O’Neill']);
    expect(await findNotes(searchText)).toEqual([expectedNote]);
  });

  test('taxi does not list "Taxes" or "maxi dress", even when nothing else matches', async () => {
    await saveNotes(['Taxes', 'maxi dress']);
    expect(await findNotes('taxi')).toEqual([]);
  });

  test('one term can match the note and another the category name', async () => {
    await saveTransactions(context, [
      { note: 'Airport bus', categoryId: 'transport' },
      { note: 'Airport lunch', categoryId: 'food' },
    ]);
    expect(await findNotes('airport transport')).toEqual(['Airport bus']);
  });

  test('every term of a 12-term query must match', async () => {
    const words = 'aaa bbb ccc ddd eee fff ggg hhh iii jjj';
    await saveNotes([`${words} z`, words]);
    expect(await findNotes(`${words} z fo`)).toEqual([`${words} z`]);
  });

  test('a query of 40,000 distinct terms finds nothing and does not fail', async () => {
    await saveNotes(['Lunch']);
    const searchText = Array.from({ length: 40_000 }, (_, index) => `w${index}`).join(' ');
    expect(await findNotes(searchText)).toEqual([]);
  });

  test('no text makes a search fail', async () => {
    await saveNotes(['Lunch', 'Éclair']);
    const property = fc.asyncProperty(
      fc.string({ unit: 'binary', maxLength: 300 }),
      async (text) => {
        expect((await findNotes(text)).length).toBeLessThanOrEqual(2);
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});

describe('correction', () => {
  test.each([
    ['grocries', 'groceries'],
    ['cofee', 'coffee'],
    ['lnuch', 'lunch'],
    ['resturant', 'restaurant'],
    ['cofee beans', 'coffee beans'],
  ])('%s becomes %s', async (typedText, correctedText) => {
    await saveNotes(['Coffee beans', 'Lunch, restaurant']);
    await saveTransactions(context, [{ categoryId: 'groceries' }]);
    expect(await runSearch(typedText)).toMatchObject({
      correction: { typedText, correctedText },
      filter: { searchText: correctedText },
      totals: { transactionCount: 1 },
    });
  });

  test('a query that matches as typed is not corrected', async () => {
    await saveNotes(['cofee', 'coffee']);
    expect(await findNotes('cofee')).toEqual(['cofee']);
  });

  test('a known word that the filters exclude is not corrected', async () => {
    await saveTransactions(context, [
      { note: 'Boots', paymentMethodId: 'cash' },
      { note: 'Books' },
    ]);
    expect(await findNotes('boots', { paymentMethodIds: ['card'] })).toEqual([]);
  });

  test('a number is not corrected', async () => {
    await saveNotes(['Invoice 104532']);
    expect(await findNotes('104533')).toEqual([]);
  });

  test('a correction without results is not reported', async () => {
    await saveNotes(['Lunch']);
    expect((await runSearch('grocries')).correction).toBeNull();
  });
});

describe('filters', () => {
  test('all five filters combine, with inclusive ranges', async () => {
    await saveTransactions(context, [
      { note: 'lower bounds', date: '2026-05-01', amount: 500 },
      { note: 'upper bounds', date: TODAY, amount: 1000 },
      { note: 'other type', type: 'income' },
      { note: 'other category', categoryId: 'fun' },
      { note: 'other method', paymentMethodId: 'cash' },
      { note: 'too early', date: '2026-04-30' },
      { note: 'too late', date: '2026-05-19' },
      { note: 'too small', amount: 499 },
      { note: 'too large', amount: 1001 },
    ]);
    const notes = await findNotes('', {
      type: 'expense',
      categoryIds: ['food', 'salary'],
      paymentMethodIds: ['card'],
      startDate: '2026-05-01',
      endDate: TODAY,
      minAmount: 500,
      maxAmount: 1000,
    });
    expect(notes).toEqual(['upper bounds', 'lower bounds']);
  });

  test('totals cover the whole result and not only the first page', async () => {
    await saveTransactions(context, [...Array(120).fill({}), { type: 'income', amount: 500 }]);
    const { totals } = await runSearch('');
    expect(totals).toEqual({ transactionCount: 121, income: 500, expense: 120_000 });
  });
});

describe('window', () => {
  const ROW_COUNT = 1000;

  // Notes count up from the newest row, with seven rows on each date.
  function saveNumberedRows() {
    const rows = Array.from({ length: ROW_COUNT }, (_, index) => ({
      note: String(index),
      date: addDaysToDate(TODAY, -Math.floor(index / 7)),
    }));
    return saveTransactions(context, rows.reverse());
  }

  /** Extends `bounds` until the result ends. Resolves with every window and the final bounds. */
  async function pageToEnd(direction, startBounds = INITIAL_BOUNDS) {
    let bounds = startBounds;
    const windows = [await loadWindow(bounds)];
    while (windows.at(-1)[direction === 'older' ? 'hasOlder' : 'hasNewer']) {
      bounds = extendBounds(bounds, windows.at(-1).transactions, direction);
      windows.push(await loadWindow(bounds));
    }
    return { windows, bounds };
  }

  test('paging down visits every row in order', async () => {
    await saveNumberedRows();
    const { windows } = await pageToEnd('older');
    const expectedNotes = Array.from({ length: ROW_COUNT }, (_, index) => String(index));
    expect([...new Set(windows.flatMap(getNotes))]).toEqual(expectedNotes);
  });

  test('paging back up visits every row', async () => {
    await saveNumberedRows();
    const { windows } = await pageToEnd('newer', (await pageToEnd('older')).bounds);
    expect(new Set(windows.flatMap(getNotes)).size).toBe(ROW_COUNT);
  });

  test('no window exceeds MAX_WINDOW_SIZE', async () => {
    await saveNumberedRows();
    const { windows } = await pageToEnd('older');
    expect(Math.max(...windows.map((loaded) => loaded.transactions.length))).toBe(MAX_WINDOW_SIZE);
  });

  test('inserts above a window do not move it', async () => {
    await saveNumberedRows();
    const { windows, bounds } = await pageToEnd('older');
    await saveNotes(Array(500).fill('new'));
    expect(getNotes(await loadWindow(bounds))).toEqual(getNotes(windows.at(-1)));
  });

  test('a window stays in position when its anchor row is deleted', async () => {
    const anchorRow = (await saveNumberedRows()).find(({ note }) => note === '500');
    const bounds = {
      anchor: { date: anchorRow.date, sequence: 500 },
      newerCount: 2,
      olderCount: 2,
    };
    await deleteTransactions(context, [anchorRow.id]);
    expect(getNotes(await loadWindow(bounds))).toEqual(['498', '499', '501', '502']);
  });

  test('a day total includes the matching rows beyond the window', async () => {
    await saveTransactions(context, [...Array(120).fill({}), { categoryId: 'fun' }]);
    const items = buildListItems(await loadWindow(INITIAL_BOUNDS, { categoryIds: ['food'] }));
    expect(items.filter(({ kind }) => kind === 'day')).toMatchObject([{ netAmount: -120_000 }]);
  });

  test('a window that starts inside the result has no summary and no leading day header', async () => {
    await saveNumberedRows();
    const { windows } = await pageToEnd('older');
    expect(buildListItems(windows.at(-1))[0]).toMatchObject({
      kind: 'transaction',
      isFirst: false,
    });
  });
});
