import { openDrawerItem, renderApp } from './renderApp';

/** Opens a drawer screen, then leaves every later query pending, as during a slow load. */
export async function openScreenAndSuspendReads(screenName, seed) {
  let connectSpy;
  const context = await renderApp({
    seed(seedContext) {
      connectSpy = jest.spyOn(seedContext.databaseFile, 'connect');
      return seed(seedContext);
    },
  });
  await openDrawerItem(screenName);
  const appConnection = await connectSpy.mock.results.at(-1).value;
  jest.spyOn(appConnection, 'selectAll').mockReturnValue(new Promise(() => undefined));
  return context;
}
