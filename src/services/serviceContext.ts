import type { Adapters } from '../adapters/adapters';
import type { Clock } from '../adapters/clock';
import type { Database } from '../database/database';
import { toLocalDate, type LocalDate } from '../domain/dates';

export interface ServiceContext extends Adapters {
  database: Database;
}

/** The dependencies of services that only read and write records. */
export type RecordContext = Pick<ServiceContext, 'database' | 'clock' | 'crypto'>;

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getNow());
}
