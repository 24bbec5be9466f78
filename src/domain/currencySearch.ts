import { CURRENCIES, type Currency } from './currencies';
import { normalizeText, splitSearchTerms } from './text';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'INR', 'JPY', 'CAD', 'AUD'];

/** Matches code, name and symbol. An exact code comes first, then `firstCode`, then common ones. */
export function searchCurrencies(query: string, firstCode: string): Currency[] {
  const terms = splitSearchTerms(query);
  const leadingCodes = [query.trim().toUpperCase(), firstCode, ...COMMON_CODES];
  const getRank = ({ code }: Currency) =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  return CURRENCIES.filter(({ code, name, symbol }) => {
    const text = normalizeText(`${code} ${name} ${symbol}`);
    return terms.every((term) => text.includes(term));
  }).sort((first, second) => getRank(first) - getRank(second));
}
