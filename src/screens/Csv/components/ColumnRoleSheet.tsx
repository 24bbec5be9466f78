import { ListCard } from '../../../components/Card';
import { Icon, IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/overlays/Sheet';
import { SheetBody } from '../../../components/overlays/SheetBody';
import { COLUMN_ROLES, type ColumnRole } from '../../../domain/csv/columnRoles';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const ROLE_ICONS: Record<ColumnRole, IconName> = {
  date: 'calendar-outline',
  amount: 'cash-outline',
  debit: 'arrow-up-outline',
  credit: 'arrow-down-outline',
  type: 'swap-vertical-outline',
  note: 'document-text-outline',
  category: 'pricetag-outline',
  paymentMethod: 'card-outline',
  currency: 'globe-outline',
};

export function ColumnRoleTile({ role }: { role: ColumnRole | null }) {
  const { colors } = useAppTheme();
  return role === null ? (
    <IconTile name="remove-outline" color={colors.neutralFill} />
  ) : (
    <IconTile name={ROLE_ICONS[role]} color={colors.accent} />
  );
}

interface ColumnRoleSheetProps extends Omit<SheetProps, 'children'> {
  selectedRole: ColumnRole | null;
  onSelect: (role: ColumnRole | null) => void;
}

export function ColumnRoleSheet({ selectedRole, onSelect, ...sheetProps }: ColumnRoleSheetProps) {
  const t = useTranslate();
  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <ListCard>
          {[...COLUMN_ROLES, null].map((role) => {
            const roleKey = `csv.roles.${role ?? 'ignored'}` as const;
            return (
              <ListRow
                key={roleKey}
                aria-label={t(`${roleKey}.label`)}
                aria-selected={role === selectedRole}
                title={t(`${roleKey}.label`)}
                subtitle={t(`${roleKey}.description`)}
                isSubtitleMultiline
                leading={<ColumnRoleTile role={role} />}
                trailing={role === selectedRole && <Icon name="checkmark" color="accent" />}
                onPress={() => {
                  sheetProps.onClose();
                  onSelect(role);
                }}
              />
            );
          })}
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}
