import {
  assignColumnRole,
  detectColumnMapping,
  mapHeaders,
} from '../../../src/domain/csv/columnRoles';

describe('mapHeaders', () => {
  test.each([
    ['Date,Description,Amount,Balance', ['date', 'note', 'amount', null]],
    ['Date,Details,Debit,Credit', ['date', 'note', 'debit', 'credit']],
    ['Txn Date,Withdrawal (INR),Deposit (INR)', ['date', 'debit', 'credit']],
    ['Date,Payee,Memo,Outflow,Inflow', ['date', 'note', 'note', 'debit', 'credit']],
    ['Date,Amount in EUR,Transaction Type,Category', ['date', 'amount', 'type', 'category']],
    ['Date,Money out GBP,Money in GBP', ['date', 'debit', 'credit']],
    ['Value Date,Booking Date,Original Amount,Amount', [null, 'date', null, 'amount']],
    ['Date (DD/MM/YYYY),Paid out (£),Paid in (£)', ['date', 'debit', 'credit']],
  ])('maps %s', (header, expectedMapping) => {
    expect(mapHeaders(header.split(','))).toEqual(expectedMapping);
  });

  test('leaves two columns with the same header to the user', () => {
    expect(mapHeaders(['Date', 'Amount (EUR)', 'Amount (USD)'])).toEqual(['date', null, null]);
  });

  test('leaves an amount in another unit to the user', () => {
    expect(mapHeaders(['Date', 'Amount (cents)'])).toEqual(['date', null]);
  });
});

test('detectColumnMapping finds a currency column by its values', () => {
  const rows = [{ cells: ['2025-09-04', '5', 'SEK'] }];

  expect(detectColumnMapping(['Datum', 'Belopp', 'Valuta'], rows)).toEqual([
    null,
    null,
    'currency',
  ]);
});

describe('assignColumnRole', () => {
  test('moves a role from its previous column', () => {
    expect(assignColumnRole(['date', null], 1, 'date')).toEqual([null, 'date']);
  });

  test('allows several note columns', () => {
    expect(assignColumnRole(['note', null], 1, 'note')).toEqual(['note', 'note']);
  });

  test('replaces debit and credit columns with an amount column', () => {
    expect(assignColumnRole(['debit', 'credit', null], 2, 'amount')).toEqual([
      null,
      null,
      'amount',
    ]);
  });
});
