import type { RecordContext } from '../../src/services/serviceContext';

export async function addSampleSavings(_context: RecordContext): Promise<void> {}
