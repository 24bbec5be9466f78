import type { Category } from '../../domain/category';
import { IconTile, type IconName } from '../Icon';

interface CategoryTileProps {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
  isFilled?: boolean;
}

export function CategoryTile({ category, ...tileProps }: CategoryTileProps) {
  return <IconTile name={category.icon as IconName} color={category.color} {...tileProps} />;
}
