import { useState, type ReactNode } from 'react';

import { useTranslate } from '../i18n/useTranslate';
import { Button } from './Button';
import { ListCard } from './Card';

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactNode;
  pageSize?: number;
  /** Items for which this is true are shown whichever page they belong to. */
  isPinned?: (item: Item) => boolean;
}

/** A `ListCard` that mounts one page of rows at a time, for long lists inside a scrolling screen. */
export function PagedListCard<Item>({
  items,
  renderItem,
  pageSize = 20,
  isPinned,
}: PagedListCardProps<Item>) {
  const t = useTranslate();
  const [pageCount, setPageCount] = useState(1);
  const visibleItems = items.filter(
    (item, index) => index < pageCount * pageSize || isPinned?.(item),
  );
  return (
    <ListCard>
      {visibleItems.map(renderItem)}
      {visibleItems.length < items.length && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setPageCount(pageCount + 1)}
        />
      )}
    </ListCard>
  );
}
