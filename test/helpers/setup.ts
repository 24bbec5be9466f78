import { format } from 'node:util';

// Hermes lacks these, so code that uses them must fail in tests too.
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.supportedValuesOf;
delete Intl.DisplayNames;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

let consoleMessages = [];

beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  const unexpectedMessages = consoleMessages;
  consoleMessages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.slice(0, 3).join('\n\n')}`);
  }
});
