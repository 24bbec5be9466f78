import { CURRENCIES, findCurrency } from '../../src/domain/currencies';
import { searchCurrencies } from '../../src/domain/currencySearch';
import { createMoneyFormatter } from '../../src/domain/moneyFormatter';

function formatAmount(languageTag, code, amount, options) {
  return createMoneyFormatter(languageTag, findCurrency(code))
    .format(amount, options)
    .replace(/\s/g, ' ');
}

test.each([
  ['en-IE', 'EUR', 123450, '€1,234.50'],
  ['de-DE', 'EUR', 123450, '1.234,50 €'],
  ['nl-NL', 'EUR', 123450, '€ 1.234,50'],
  ['fr-FR', 'USD', 123450, '1 234,50 $'],
  ['en-IN', 'INR', 1234567800, '₹1,23,45,678.00'],
  ['ja-JP', 'JPY', 840, '¥840'],
  ['en-US', 'KWD', 4125, 'KWD 4.125'],
  ['en-IE', 'EUR', 500 - 540, '−€0.40'],
  ['en-IE', 'EUR', Number.MAX_SAFE_INTEGER, '€90,071,992,547,409.91'],
])('format in %s renders %s %i as %s', (languageTag, code, amount, expectedText) => {
  expect(formatAmount(languageTag, code, amount)).toBe(expectedText);
});

test('format uses Latin digits throughout in an Arabic locale', () => {
  expect(formatAmount('ar-EG', 'EUR', 123450)).toContain('1,234.50');
});

test.each([0, -0])('format gives %p no sign', (amount) => {
  expect(formatAmount('en-IE', 'EUR', amount, { hasPlusSign: true })).toBe('€0.00');
});

test('every currency code is listed once', () => {
  expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(CURRENCIES.length);
});

test('searchCurrencies matches a name without its accents', () => {
  expect(searchCurrencies('krona icelandic', 'EUR').map(({ code }) => code)).toEqual(['ISK']);
});

test('searchCurrencies lists an exact code first', () => {
  expect(searchCurrencies('all', 'EUR')[0].code).toBe('ALL');
});
