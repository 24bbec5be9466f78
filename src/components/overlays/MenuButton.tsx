import { useState } from 'react';

import { useTranslate } from '../../i18n/useTranslate';
import { IconButton } from '../Button';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface MenuButtonProps {
  /** The title of the sheet. */
  title: string;
  /** Entries that are false are omitted, so an item can be written as `condition && item`. */
  items: (MenuItem | false)[];
}

/** A header's "More options" button and the menu that it opens. */
export function MenuButton({ title, items }: MenuButtonProps) {
  const t = useTranslate();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={22}
        label={t('common.moreOptions')}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        isVisible={isVisible}
        title={title}
        items={items.filter((item) => item !== false)}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
