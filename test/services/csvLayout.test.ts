import { readCsvFile } from '../../src/services/csvImportService';
import { buildNativeCsv, NATIVE_HEADER, parseTable, previewCsv } from '../helpers/csv';

const LUNCH = '2025-09-04,expense,12.50,Food,Card,Lunch';
const PAY = '2025-09-23,income,3200.00,Salary,Cash,Pay';
const CLEAN_CSV = buildNativeCsv(LUNCH, PAY);

function getRefusal(content) {
  try {
    parseTable(content);
  } catch (error) {
    return error;
  }
}

describe('file layout', () => {
  test.each([
    ['a clean file', CLEAN_CSV],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line endings', `${NATIVE_HEADER}\r\n${LUNCH}\r${PAY}\n`],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    [
      'other header case and spacing',
      `DATE, Type ,Amount,Category,Payment Method,NOTE\n${LUNCH}\n${PAY}`,
    ],
    ['reordered columns', CLEAN_CSV.replace(/^(.*),(.*)$/gm, '$2,$1')],
    ['extra columns', `${NATIVE_HEADER},Description,Debit\n${LUNCH},a,1\n${PAY},b,2`],
    ['trailing delimiters', `${NATIVE_HEADER}\n${LUNCH},\n${PAY},`],
    ['blank rows', `\n${NATIVE_HEADER}\n\n${LUNCH}\n,,,,,\n  \n${PAY}\n\n`],
    ['60,000 trailing blank rows', `${CLEAN_CSV}\n${',,,,,\n'.repeat(60_000)}`],
    ['title rows', `My budget; 2025\nExported,2025-10-01\n\n${CLEAN_CSV}`],
    ['padded cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['padded quoted cells', CLEAN_CSV.replace(/[^,\n]+/g, ' "$&" ')],
    ['Expense and INCOME', CLEAN_CSV.replace('expense', 'Expense').replace('income', 'INCOME')],
  ])('gives the same rows for %s', async (_, content) => {
    const { rows, invalidRows } = await previewCsv(content);

    expect(invalidRows).toEqual([]);
    expect(rows).toMatchObject([
      { date: '2025-09-04', type: 'expense', amount: 1250, categoryName: 'Food', note: 'Lunch' },
      {
        date: '2025-09-23',
        type: 'income',
        amount: 320_000,
        paymentMethodName: 'Cash',
        note: 'Pay',
      },
    ]);
  });

  test('finds an unknown header below title rows that have dates', () => {
    const table = parseTable(
      'Konto;Giro\nSaldo;31.01.2025;9,50\nTag;Text;Betrag;Info\n04.01.2025;Brot;-2,50;x',
    );

    expect(table.headers).toEqual(['Tag', 'Text', 'Betrag', 'Info']);
  });

  test('keeps the first row of a file without a header', () => {
    const table = parseTable('2025-09-04,-5.00,Bus\n2025-09-05,-6.00,Tram');

    expect(table).toMatchObject({
      headers: ['', '', ''],
      rows: [{ rowNumber: 1 }, { rowNumber: 2 }],
    });
  });

  test('appends a continuation row to the note above it', async () => {
    const { rows } = await previewCsv('Date,Description,Amount\n2025-09-04,CARD,-5\n,Bakery');

    expect(rows).toMatchObject([{ note: 'CARD Bakery' }]);
  });

  test('reads a row without its trailing cells', async () => {
    const { rows } = await previewCsv(buildNativeCsv('2025-09-04,expense,5'));

    expect(rows).toMatchObject([{ amount: 500, note: '', paymentMethod: null }]);
  });

  test.each([
    '2025-09-04,expense,12,50,Food,Card,Lunch',
    '2025-09-04,expense,12,50,Food,Card,',
    '2025-09-04,expense,12,50,Food,Card',
    '2025-09-04,expense,1,234.50,Food,Card,',
  ])('lists %s as invalid, because an unquoted comma splits its amount', async (line) => {
    const { invalidRows } = await previewCsv(buildNativeCsv(line));

    expect(invalidRows).toEqual([{ rowNumber: 2, reason: 'extraCells', value: line }]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const content = `Title\n${NATIVE_HEADER}\n2025-09-04,expense,5,,,"two\nlines"\n\nTotal,,5`;

    const { invalidRows } = await previewCsv(content);

    expect(invalidRows).toEqual([{ rowNumber: 5, reason: 'dateInvalid', value: 'Total' }]);
  });
});

describe('refusal of the whole file', () => {
  test.each([
    ['an empty file', '', 'empty'],
    ['blank lines', '\ufeff\r\n \r\n', 'empty'],
    ['a header alone', NATIVE_HEADER, 'noRows'],
    ['plain text', 'Dear diary\nNothing happened', 'notTable'],
    ['Windows-1252', Buffer.from(buildNativeCsv(`${LUNCH} café`), 'latin1'), 'notUtf8'],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'), 'notUtf8'],
    ['10,001 rows', buildNativeCsv(...Array(10_001).fill(LUNCH)), 'tooManyRows'],
    ['a row after 60,000 blank rows', `${CLEAN_CSV}${'\n'.repeat(60_000)}${PAY}`, 'tooManyRows'],
    ['201 columns', `${'a,'.repeat(200)}a\n1`, 'tooManyColumns'],
  ])('refuses %s', (_, content, expectedCause) => {
    expect(getRefusal(content).messageKey).toBe(`csv.refusals.${expectedCause}`);
  });

  test('accepts 10,000 rows', () => {
    expect(parseTable(buildNativeCsv(...Array(10_000).fill(LUNCH))).rows).toHaveLength(10_000);
  });

  test.each([
    ['the end of the file', PAY],
    ['a later quoted cell', '2025-09-06,expense,5,Food,Card,"Tea, milk"'],
  ])('names the row of a quote that stays open until %s', (_, lastLine) => {
    const content = buildNativeCsv(LUNCH, '2025-09-05,expense,5,Food,Card,"Open', lastLine);

    expect(getRefusal(content)).toMatchObject({
      messageKey: 'csv.refusals.unclosedQuote',
      messageParameters: { rowNumber: 3 },
    });
  });

  test('refuses more than 20 MB without reading the file', async () => {
    const fileStorage = { getFileSize: async () => 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readCsvFile(fileStorage, 'file:///large.csv')).rejects.toMatchObject({
      messageKey: 'csv.refusals.tooLarge',
    });
    expect(fileStorage.readBytes).not.toHaveBeenCalled();
  });
});
