/** Leaves every later query pending, to test what a screen shows while it loads. */
export async function suspendReads({ databaseFile }) {
  const connection = await databaseFile.connect();
  jest.spyOn(connection, 'selectAll').mockReturnValue(new Promise(() => undefined));
}
