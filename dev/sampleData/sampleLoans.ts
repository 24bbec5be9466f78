import type { RecordContext } from '../../src/services/serviceContext';

export async function addSampleLoans(_context: RecordContext): Promise<void> {}
