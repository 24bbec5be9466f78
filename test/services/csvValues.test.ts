import { getSignedAmount } from '../../src/domain/transaction';
import { buildNativeCsv, NATIVE_HEADER, previewCsv } from '../helpers/csv';

function buildDatesCsv(...dates) {
  return buildNativeCsv(...dates.map((date) => `${date},expense,5.00,Food,Card,`));
}

function buildAmountsCsv(amounts, delimiter = ',') {
  const lines = amounts.map((amount) => `2025-09-04|expense|"${amount}"|Food|Card|`);
  return [NATIVE_HEADER.replaceAll(',', '|'), ...lines].join('\n').replaceAll('|', delimiter);
}

/** Every row gets a date in front of its cells. */
function buildDatedCsv(header, ...lines) {
  return [`Date,${header}`, ...lines.map((line) => `2025-09-04,${line}`)].join('\n');
}

describe('dates', () => {
  test('reads 04/09/2025 beside 23/09/2025 as 4 September', async () => {
    const { rows } = await previewCsv(buildDatesCsv('04/09/2025', '23/09/2025'));

    expect(rows.map(({ date }) => date)).toEqual(['2025-09-04', '2025-09-23']);
  });

  test('asks when both orders fit', async () => {
    const { question } = await previewCsv(buildDatesCsv('03/03/2025', '04/09/2025'));

    expect(question).toMatchObject({
      kind: 'dateOrder',
      rowNumber: 3,
      value: '04/09/2025',
      choices: [{ reading: '2025-09-04' }, { reading: '2025-04-09' }],
    });
  });

  test('applies the answered order', async () => {
    const answers = { dateOrder: 'monthFirst' };

    const { rows } = await previewCsv(buildDatesCsv('04/09/2025'), { answers });

    expect(rows[0].date).toBe('2025-04-09');
  });

  test.each([
    ['2024-13-01', 'dateInvalid'],
    ['', 'dateMissing'],
    ['45904', 'dateSerial'],
    ['09/25/2025', 'dateOrder'],
    ['1899-12-31', 'dateOutOfRange'],
    ['2027-05-19', 'dateOutOfRange'],
  ])('lists "%s" as %s', async (value, reason) => {
    const { invalidRows } = await previewCsv(buildDatesCsv('23/09/2025', '24/09/2025', value));

    expect(invalidRows).toEqual([{ rowNumber: 4, reason, value }]);
  });
});

describe('amounts', () => {
  test.each([
    [['7,25'], 'EUR', ',', [725]],
    [['1.234,50'], 'EUR', ';', [123_450]],
    [['1,234.50'], 'EUR', ',', [123_450]],
    [['€7.25'], 'EUR', ',', [725]],
    [['19.99', '8.2', '3'], 'EUR', ',', [1999, 820, 300]],
    [['1.250', '7,25'], 'EUR', ';', [125_000, 725]],
    [['1,250'], 'EUR', ',', [125_000]],
    [['840', '840.00'], 'JPY', ',', [840, 840]],
    [['1,250'], 'JPY', ',', [1250]],
    [['1.250'], 'JPY', ';', [1250]],
    [['4.125'], 'KWD', ',', [4125]],
    [['4.125'], 'KWD', ';', [4125]],
    [['4,125'], 'KWD', ';', [4125]],
  ])('reads %j in %s with the delimiter "%s"', async (cells, currencyCode, delimiter, expected) => {
    const { rows } = await previewCsv(buildAmountsCsv(cells, delimiter), { currencyCode });

    expect(rows.map(({ amount }) => amount)).toEqual(expected);
  });

  test.each([
    [['1.250'], 'EUR'],
    [['7,25', '7.25'], 'EUR'],
    [['7.25', '8.25', '9,25', '1,250'], 'EUR'],
    [['4.125', '4,125'], 'KWD'],
  ])('asks for the decimal separator of %j in %s', async (cells, currencyCode) => {
    const { question } = await previewCsv(buildAmountsCsv(cells), { currencyCode });

    expect(question.kind).toBe('decimalSeparator');
  });

  test('asks about 4.125 in a KWD file from elsewhere', async () => {
    const { question } = await previewCsv(buildDatedCsv('Amount', '-4.125'), {
      currencyCode: 'KWD',
    });

    expect(question.kind).toBe('decimalSeparator');
  });

  test('applies the answered decimal separator', async () => {
    const answers = { decimalSeparator: ',' };

    const { rows } = await previewCsv(buildAmountsCsv(['1.250']), { answers });

    expect(rows[0].amount).toBe(125_000);
  });

  test.each([
    ['', 'amountMissing'],
    ['twelve', 'amountInvalid'],
    ['0.00', 'amountZero'],
    ['12.345', 'amountDecimals'],
    ['7,25', 'amountSeparator'],
    ['10000000000.01', 'amountTooLarge'],
  ])('lists "%s" as %s', async (value, reason) => {
    const { invalidRows } = await previewCsv(buildAmountsCsv(['1.50', '2.50', value]));

    expect(invalidRows).toEqual([{ rowNumber: 4, reason, value }]);
  });
});

describe('types', () => {
  test.each([
    ['the sign', ['Amount', '-5', '7']],
    ['debit and credit columns', ['Debit,Credit', '5,', ',7']],
    ['debit and credit columns padded with zeros', ['Debit,Credit', '5,0.00', '0.00,7']],
    ['a debit column with negative amounts', ['Debit,Credit', '-5,', ',7']],
    ['CR and DR marks', ['Amount', '5 DR', '7 CR']],
    ['a debit or credit type', ['Transaction Type,Amount', 'debit,5', 'credit,7']],
    ['a type column with signed amounts', ['Type,Amount', 'expense,-5', 'income,7']],
    ['the sign when the types are a bank’s own', ['Type,Amount', 'Card,-5', 'Credit Transfer,7']],
  ])('come from %s', async (_, lines) => {
    const { rows } = await previewCsv(buildDatedCsv(...lines));

    expect(rows.map(getSignedAmount)).toEqual([-500, 700]);
  });

  test('come from a credit column whose amounts are all negative', async () => {
    const { rows } = await previewCsv(buildDatedCsv('Debit,Credit', '5,', ',-7', ',-8'));

    expect(rows.map(getSignedAmount)).toEqual([-500, 700, 800]);
  });

  test('are reversed by a flipped sign', async () => {
    const answers = { isSignFlipped: true };

    const { rows } = await previewCsv(buildDatedCsv('Amount', '5', '-7'), { answers });

    expect(rows.map(getSignedAmount)).toEqual([-500, 700]);
  });

  test.each([
    ['no amount has a sign', ['5', '7']],
    ['only credits are marked', ['5', '7 CR']],
  ])('are asked for when %s', async (_, lines) => {
    const { question } = await previewCsv(buildDatedCsv('Amount', ...lines));

    expect(question.kind).toBe('sign');
  });

  test.each([
    [['Type,Amount', 'expense,5', 'expense,6', 'expense,-7'], 'signConflict', '-7'],
    [['Type,Amount', 'expense,-5', 'expense,-6', 'expense,7'], 'signConflict', '7'],
    [['Type,Amount', 'expense,5', 'expense,6', 'income,-7'], 'signConflict', '-7'],
    [['Debit,Credit', '5,', '6,', '-7,'], 'signConflict', '-7'],
    [['Note,Debit,Credit', 'a,5,', 'b,6,', 'Shop,Main St,7,'], 'debitAndCredit', 'Main St'],
    [['Debit,Credit', '5,', '6,', '7,8'], 'debitAndCredit', '7'],
    [['Type,Amount', 'expense,5', 'income,6', 'expnse,7'], 'typeInvalid', 'expnse'],
    [['Type,Amount', 'expense,5', 'income,6', ',7'], 'typeMissing', ''],
    [['Type,Amount', 'expense,5', 'income,6', 'transfer,7'], 'transfer', 'transfer'],
  ])('lists the last row of %j as %s', async (lines, reason, value) => {
    const { invalidRows } = await previewCsv(buildDatedCsv(...lines));

    expect(invalidRows).toEqual([{ rowNumber: 4, reason, value }]);
  });
});

describe('another currency', () => {
  test.each([
    ['a header', buildDatedCsv('Amount (USD)', '-5'), 'USD'],
    ['a currency column', buildDatedCsv('Amount,Currency', '-5,USD'), 'USD'],
    ['an amount', buildDatedCsv('Amount', '-£5'), '£'],
    ['a title row', `Account currency:,USD\n${buildDatedCsv('Amount', '-5')}`, 'USD'],
  ])('raises a question when %s names it', async (_, content, value) => {
    const { question } = await previewCsv(content);

    expect(question).toMatchObject({ kind: 'currency', value });
  });

  test('is not assumed for a symbol that the record currency shares', async () => {
    const { rows } = await previewCsv(buildDatedCsv('Amount', '-$5'), { currencyCode: 'CAD' });

    expect(rows).toHaveLength(1);
  });

  test('is left out when the user skips it', async () => {
    const content = buildDatedCsv('Amount,Currency', '-5,EUR', '-6,USD');

    const { invalidRows } = await previewCsv(content, { answers: { otherCurrencyAction: 'skip' } });

    expect(invalidRows).toEqual([{ rowNumber: 3, reason: 'otherCurrency', value: 'USD' }]);
  });
});

describe('text', () => {
  test('joins a payee and a memo', async () => {
    const { rows } = await previewCsv(buildDatedCsv('Payee,Memo,Amount', 'Bakery,Bread,-5'));

    expect(rows[0].note).toBe('Bakery · Bread');
  });

  test('keeps an apostrophe that export would not have added', async () => {
    const { rows } = await previewCsv(buildDatedCsv('Note,Amount', "'90s night,-5"));

    expect(rows[0].note).toBe("'90s night");
  });

  test('drops NUL padding', async () => {
    const { rows } = await previewCsv(buildDatedCsv('Note,Category,Amount', 'Tea\0,\0\0,-5'));

    expect(rows).toMatchObject([{ note: 'Tea', categoryName: '' }]);
  });

  test('shortens a bank’s long description between code points', async () => {
    const { rows } = await previewCsv(
      buildDatedCsv('Description,Amount', `${'🍞'.repeat(101)},-5`),
    );

    expect(rows[0]).toMatchObject({ note: `${'🍞'.repeat(99)}…`, isTextShortened: true });
  });

  test.each([
    [`Food,Card,${'n'.repeat(201)}`, 'noteTooLong'],
    [`${'c'.repeat(31)},Card,`, 'nameTooLong'],
  ])('lists over-long text in Pennyfern’s own format as invalid (%#)', async (cells, reason) => {
    const { invalidRows } = await previewCsv(buildNativeCsv(`2025-09-04,expense,5,${cells}`));

    expect(invalidRows).toMatchObject([{ reason }]);
  });
});
