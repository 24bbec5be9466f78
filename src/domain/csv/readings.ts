/** The value of one cell under each convention, or null where the cell is invalid under it. */
export type Readings<Convention extends string> = Record<Convention, string | null>;

/**
 * Chooses between two conventions from the cells that are valid under only one of them. Returns
 * null when those cells are evenly split, or leave the value of another cell in doubt.
 */
export function chooseConvention<Convention extends string>(
  cells: readonly Readings<Convention>[],
  first: Convention,
  second: Convention,
): Convention | null {
  let firstOnlyCount = 0;
  let secondOnlyCount = 0;
  let hasAmbiguousCell = false;
  for (const readings of cells) {
    if (readings[first] === readings[second]) continue;
    if (readings[second] === null) firstOnlyCount += 1;
    else if (readings[first] === null) secondOnlyCount += 1;
    else hasAmbiguousCell = true;
  }

  if (firstOnlyCount === secondOnlyCount) {
    return firstOnlyCount === 0 && !hasAmbiguousCell ? first : null;
  }
  const hasConflict = firstOnlyCount > 0 && secondOnlyCount > 0;
  if (hasConflict && hasAmbiguousCell) return null;
  return firstOnlyCount > secondOnlyCount ? first : second;
}
