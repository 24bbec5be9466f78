import type { ComponentProps } from 'react';

import type { Category } from '../../domain/category';
import type { IconName } from '../Icon';
import { TileButton } from '../TileButton';

type CategoryTileButtonProps = Omit<
  ComponentProps<typeof TileButton>,
  'label' | 'icon' | 'color'
> & {
  category: Category;
};

export function CategoryTileButton({ category, ...props }: CategoryTileButtonProps) {
  const { name, icon, color } = category;
  return <TileButton label={name} icon={icon as IconName} color={color} {...props} />;
}
