import { useState } from 'react';

import { calculateSavingsProgress, validateContribution } from '../../domain/contribution';
import { useTranslate } from '../../i18n/useTranslate';
import { Amount } from '../Amount';
import { Card } from '../Card';
import { Chip, ChipScroller } from '../Chip';
import { useFormField } from '../forms/FieldFrame';
import { AmountField } from '../forms/TextField';
import { useAmountText, useMoney } from '../hooks/useMoney';
import { ProgressBar } from '../ProgressBar';
import { Stat, StatRow } from '../Stat';
import { Text } from '../Text';
import type { SavingsAccount } from './savingsAccount';

interface ContributionFieldsProps {
  account: SavingsAccount;
  /** 1 for a contribution, -1 for a withdrawal. */
  sign: number;
}

function listShortcuts({ account: { progress, monthlyAmount }, sign }: ContributionFieldsProps) {
  const shortcuts =
    sign < 0
      ? ([{ name: 'everything', amount: progress.saved }] as const)
      : ([
          { name: 'monthly', amount: monthlyAmount ?? 0 },
          { name: 'remaining', amount: progress.remaining },
        ] as const);
  return shortcuts.filter(
    ({ amount }) => validateContribution(progress.saved, sign * amount) === null,
  );
}

/** Edits the Formik field `amount` and previews its effect. */
export function ContributionFields({ account: latestAccount, sign }: ContributionFieldsProps) {
  // Fixed at opening: after a save, the closing sheet would otherwise add the amount a second time.
  const [account] = useState(latestAccount);
  const t = useTranslate();
  const money = useMoney();
  const { formatAmountText, tryParseAmountText } = useAmountText();
  const { value, setValue } = useFormField<string>('amount');
  const { saved, target } = account.progress;
  const typedAmount = tryParseAmountText(value) ?? 0;
  const preview = calculateSavingsProgress(Math.max(0, saved + sign * typedAmount), target);
  const shortcuts = listShortcuts({ account, sign });
  return (
    <>
      <AmountField name="amount" label={t('common.amount')} />
      {shortcuts.length > 0 && (
        <ChipScroller>
          {shortcuts.map(({ name, amount }) => (
            <Chip
              key={name}
              label={t(`savings.${name}Shortcut`, { amount: money.format(amount) })}
              isSelected={amount === typedAmount}
              onPress={() => setValue(formatAmountText(amount))}
            />
          ))}
        </ChipScroller>
      )}
      <Card>
        <StatRow>
          <Stat label={t('savings.savedNow')}>
            <Amount amount={saved} />
          </Stat>
          <Stat label={t('savings.savedAfter', { percent: preview.percent })}>
            <Amount amount={preview.saved} />
          </Stat>
        </StatRow>
        <ProgressBar ratio={preview.saved / target} color={account.color} />
        <Text variant="caption" color="textMuted">
          {t('savings.noTransaction')}
        </Text>
      </Card>
    </>
  );
}
