import { IconTile, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends Omit<ListRowProps, 'subtitle' | 'leading'> {
  description: string;
  icon: IconName;
  iconColor: string;
}

/** A row that starts an action, with a description that wraps. */
export function ActionRow({ description, icon, iconColor, ...rowProps }: ActionRowProps) {
  return (
    <ListRow
      aria-label={rowProps.title}
      accessibilityHint={description}
      subtitle={description}
      isSubtitleMultiline
      leading={<IconTile name={icon} color={iconColor} />}
      hasChevron
      {...rowProps}
    />
  );
}
