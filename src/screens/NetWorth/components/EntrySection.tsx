import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { toLocalDate } from '../../../domain/dates';
import { sumAmounts } from '../../../domain/money';
import {
  groupEntriesByKind,
  type NetWorthEntry,
  type NetWorthItemType,
  type NetWorthKindGroup,
} from '../../../domain/netWorth';
import { formatShare } from '../../../i18n/formatShare';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { KIND_APPEARANCES } from '../appearance';

export interface EntryActions {
  onAdd: (type: NetWorthItemType) => void;
  onOpen: (entry: NetWorthEntry) => void;
}

/** A stacked bar and its legend. Every group must have a positive total. */
function KindShares({ groups }: { groups: NetWorthKindGroup[] }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const total = sumAmounts(groups, (group) => group.totalAmount);
  const shares = groups.map(({ kind, totalAmount }) => ({
    kind,
    totalAmount,
    colorStyle: { backgroundColor: KIND_APPEARANCES[kind].color },
  }));
  return (
    <View accessible style={tw`p-4 gap-3`}>
      <View style={tw`flex-row gap-0.5 h-3 rounded-full overflow-hidden`}>
        {shares.map(({ kind, totalAmount, colorStyle }) => (
          <View
            key={kind}
            style={[tw`min-w-1`, colorStyle, { flexGrow: (100 * totalAmount) / total }]}
          />
        ))}
      </View>
      <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1.5`}>
        {shares.map(({ kind, totalAmount, colorStyle }) => (
          <View key={kind} style={tw`flex-row items-center gap-1.5`}>
            <View style={[tw`w-2 h-2 rounded-full`, colorStyle]} />
            <Text variant="caption" color="textMuted">
              {t('netWorth.kindShare', {
                kind: t(`netWorth.kinds.${kind}`),
                share: formatShare(totalAmount, total),
              })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function EntryRow({ entry, onOpen }: { entry: NetWorthEntry } & Pick<EntryActions, 'onOpen'>) {
  const t = useTranslate();
  const { formatShortDate } = useDates();
  const { icon, color } = KIND_APPEARANCES[entry.kind];
  return (
    <ListRow
      title={entry.name}
      subtitle={
        entry.updatedAt === null
          ? t('netWorth.fromLoans')
          : t('netWorth.updated', {
              kind: t(`netWorth.kinds.${entry.kind}`),
              date: formatShortDate(toLocalDate(new Date(entry.updatedAt))),
            })
      }
      leading={<IconTile name={icon} color={color} />}
      trailing={<Amount amount={entry.valueAmount} />}
      onPress={() => onOpen(entry)}
    />
  );
}

interface EntrySectionProps extends EntryActions {
  type: NetWorthItemType;
  /** Entries of the other type are ignored. */
  entries: NetWorthEntry[];
}

export function EntrySection({ type, entries, onAdd, onOpen }: EntrySectionProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const groups = groupEntriesByKind(entries, type);
  const nonZeroGroups = groups.filter((group) => group.totalAmount > 0);
  const addLabel = t(`netWorth.${type}.add`);
  const addAction = {
    label: t('netWorth.addShort'),
    accessibilityLabel: addLabel,
    onPress: () => onAdd(type),
  };
  return (
    <>
      <SectionLabel
        title={t(`netWorth.${type}.plural`)}
        action={groups.length > 0 ? addAction : undefined}
      />
      <ListCard>
        {nonZeroGroups.length > 1 && <KindShares groups={nonZeroGroups} />}
        {groups
          .flatMap((group) => group.entries)
          .map((entry) => (
            <EntryRow key={entry.id} entry={entry} onOpen={onOpen} />
          ))}
        {groups.length === 0 && (
          <ListRow
            aria-label={addLabel}
            title={addLabel}
            titleColor="accent"
            subtitle={t(`netWorth.${type}.emptyHint`)}
            isSubtitleMultiline
            leading={<IconTile name="add" color={colors.accent} />}
            onPress={addAction.onPress}
          />
        )}
      </ListCard>
    </>
  );
}
