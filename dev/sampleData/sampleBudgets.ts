import type { RecordContext } from '../../src/services/serviceContext';

export async function addSampleBudgets(_context: RecordContext): Promise<void> {}
