import { openDrawerItem, pressButton, settleApp } from './renderApp';

/** Opens Data and picks a file with `content`. */
export async function openCsvImport(context, content) {
  await context.documentPicker.setNextDocument('statement.csv', content);
  await openDrawerItem('Data');
  await pressButton('Import CSV');
  await settleApp();
}
