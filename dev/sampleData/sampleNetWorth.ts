import type { RecordContext } from '../../src/services/serviceContext';

export async function addSampleNetWorth(_context: RecordContext): Promise<void> {}
