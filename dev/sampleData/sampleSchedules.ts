import type { RecordContext } from '../../src/services/serviceContext';

export async function addSampleSchedules(_context: RecordContext): Promise<void> {}
