import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildNativeCsv } from '../helpers/csv';

const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Runs the script from another directory, with a relative file name. */
function runPreview(content, ...options) {
  const directory = mkdtempSync(join(tmpdir(), 'pennyfern-csv-'));
  writeFileSync(join(directory, 'input.csv'), content);
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, 'run', '-s', 'csv:preview', '--'];
  const result = spawnSync('npm', [...npmArguments, 'input.csv', ...options], {
    cwd: directory,
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

test('csv:preview prints transactions in minor units, and invalid rows', () => {
  const content = buildNativeCsv('2025-09-04,expense,4.125,,,Tea', '2024-13-01,expense,1,,,');

  const { stdout } = runPreview(content, '--currency', 'KWD');

  expect(JSON.parse(stdout)).toEqual({
    transactions: [
      {
        date: '2025-09-04',
        type: 'expense',
        amount: 4125,
        category: 'Other',
        paymentMethod: 'Card',
        note: 'Tea',
      },
    ],
    invalidRows: [{ rowNumber: 3, reason: '“2024-13-01” is not a valid date.' }],
  });
});

test.each([
  ['a refusal', '', 'This file is empty.'],
  ['a question', buildNativeCsv('04/09/2025,expense,5,,,'), '“04/09/2025” in row 2'],
])('csv:preview prints %s to stderr and exits 1', (_, content, expectedText) => {
  expect(runPreview(content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedText),
  });
});
