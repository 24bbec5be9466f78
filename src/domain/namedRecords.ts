import { AppError } from './appError';
import { normalizeText } from './text';
import { requireRecord, validateShortName, type ValidationResult } from './validation';

/** The fields that categories and payment methods share. */
export interface NamedRecord {
  id: string;
  name: string;
  isBuiltIn: boolean;
}

/** Deletes `id` after moving everything that uses it to `targetId`. */
export interface DeletionRequest {
  id: string;
  targetId: string;
}

/** `ownId` is the record being renamed, whose current name is not a collision. */
export function validateUniqueName(
  name: string,
  records: readonly NamedRecord[],
  ownId?: string,
): ValidationResult {
  const normalizedName = normalizeText(name);
  const isTaken = records.some(
    (record) => record.id !== ownId && normalizeText(record.name) === normalizedName,
  );
  return validateShortName(name) ?? (isTaken ? 'categories.nameTaken' : null);
}

export function requireNamedRecord<Item extends NamedRecord>(
  records: readonly Item[],
  id: string,
): Item {
  return requireRecord(records.find((record) => record.id === id) ?? null, 'record', id);
}

/** `records` holds the record to delete and every record that may replace it. */
export function assertDeletable(
  records: readonly NamedRecord[],
  { id, targetId }: DeletionRequest,
): void {
  if (requireNamedRecord(records, id).isBuiltIn) {
    throw new AppError('categories.builtInNotDeletable', `id ${id} is built in`);
  }
  if (targetId === id || !records.some((record) => record.id === targetId)) {
    throw new AppError('categories.targetInvalid', `targetId ${targetId} cannot replace id ${id}`);
  }
}
