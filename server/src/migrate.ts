import { parseDatabaseUrl } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { getErrorMessage } from './errors.js';

try {
  const migrationNames = await applyMigrations(parseDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
} catch (error) {
  console.error(`Migration failed: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}
