import { object } from 'yup';

import { validateContribution, type ContributionDirection } from '../../domain/contribution';
import { createTextSchema } from '../../domain/fieldSchemas';
import { parseAmount } from '../../domain/money';
import { useTranslate } from '../../i18n/useTranslate';
import { FormSheet } from '../forms/FormSheet';
import { useAmountText, useMoney } from '../hooks/useMoney';
import { ContributionFields } from './ContributionFields';
import type { SavingsAccount } from './savingsAccount';

interface ContributionSheetProps {
  account: SavingsAccount;
  direction: ContributionDirection;
  isVisible: boolean;
  onClose: () => void;
}

export function ContributionSheet({ account, direction, ...sheetProps }: ContributionSheetProps) {
  const t = useTranslate();
  const money = useMoney();
  const { decimalCount, parseAmountText } = useAmountText();
  const { name, progress } = account;
  const sign = direction === 'add' ? 1 : -1;

  function validateAmountText(text: string) {
    const { amount, errorKey } = parseAmount(text, decimalCount);
    return amount === undefined ? errorKey : validateContribution(progress.saved, sign * amount);
  }

  async function saveContribution(values: { amount: string }) {
    const amount = parseAmountText(values.amount);
    const { id } = await account.addContribution(sign * amount);
    const hasReachedTarget = progress.remaining > 0 && sign * amount >= progress.remaining;
    return {
      text: hasReachedTarget
        ? t('savings.targetReached', { name })
        : t(`savings.${direction}.done`, { amount: money.format(amount) }),
      undo: () => account.deleteContribution(id),
    };
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t(`savings.${direction}.title`, { name })}
      saveLabel={t(`savings.${direction}.save`)}
      initialValues={{ amount: '' }}
      validationSchema={object({ amount: createTextSchema(validateAmountText) })}
      onSave={saveContribution}
    >
      <ContributionFields account={account} sign={sign} />
    </FormSheet>
  );
}
