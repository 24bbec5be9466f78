import type { TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import { TONE_COLOR_NAMES } from '../../theme/palette';
import { Text } from '../Text';
import { getChangeKey, getChangeTone } from './changeAppearance';

interface ChangeTextProps {
  type: TransactionType;
  changePercent: number | null;
}

export function ChangeText({ type, changePercent }: ChangeTextProps) {
  const t = useTranslate();
  if (changePercent === null) return null;
  return (
    <Text
      variant="caption"
      weight="medium"
      color={TONE_COLOR_NAMES[getChangeTone(type, changePercent)].text}
    >
      {t(getChangeKey(changePercent), { percent: Math.abs(changePercent) })}
    </Text>
  );
}
