import { useAppTheme } from '../../theme/appTheme';
import { ListCard } from '../Card';
import { IconTile, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SheetBody } from './SheetBody';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children'> {
  items: MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const { colors } = useAppTheme();
  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <ListCard>
          {items.map(({ label, description, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              aria-label={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              subtitle={description}
              isSubtitleMultiline
              leading={
                <IconTile name={icon} color={isDestructive ? colors.danger : colors.accent} />
              }
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}
