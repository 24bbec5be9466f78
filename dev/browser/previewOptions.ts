const parameters = new URLSearchParams(window.location.search);

/** Settings of the browser preview, read from the URL's query string. */
export const previewOptions = {
  /** 'empty', 'sample', 'extreme' or a transaction count. Loaded only into a database without transactions. */
  dataSet: parameters.get('data'),
  currencyCode: parameters.get('currency') ?? 'EUR',
  /** Runs after the data set has loaded. */
  sql: parameters.get('sql'),
  /** A local date and time from which the clock runs. */
  now: parameters.get('now'),
  /** JSON that overrides stored preferences. */
  preferences: parameters.get('preferences'),
  /** Whether the comma-separated `simulate` parameter lists `condition`, such as 'camera-denied'. */
  isSimulated: (condition: string) =>
    (parameters.get('simulate') ?? '').split(',').includes(condition),
};
