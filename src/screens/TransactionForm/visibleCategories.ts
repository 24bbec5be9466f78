import type { Category } from '../../domain/category';

/**
 * The first `count` of `categories`, those in `mostUsedIds` first. `pinnedId` takes the last
 * position when it would otherwise be left out, so that no other tile moves.
 */
export function listVisibleCategories(
  categories: readonly Category[],
  { mostUsedIds, pinnedId, count }: { mostUsedIds: string[]; pinnedId: string; count: number },
): Category[] {
  const ranked = [
    ...mostUsedIds.flatMap((usedId) => categories.filter(({ id }) => id === usedId)),
    ...categories.filter(({ id }) => !mostUsedIds.includes(id)),
  ];
  const pinned = ranked.slice(count).find(({ id }) => id === pinnedId);
  return pinned ? [...ranked.slice(0, count - 1), pinned] : ranked.slice(0, count);
}
