import { migrateDocument } from '../../../src/domain/backup/documentMigrations';

const MIGRATIONS = ['1 to 2', '2 to 3'].map((step) => (document) => ({
  steps: [...document.steps, step],
}));

test.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('migrateDocument applies the steps after schemaVersion %d in order', (version, steps) => {
  expect(migrateDocument({ steps: [] }, version, MIGRATIONS)).toEqual({ schemaVersion: 3, steps });
});
