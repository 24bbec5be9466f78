import { useLedger } from '../../../components/hooks/useLedger';
import { IconTile } from '../../../components/Icon';
import { PaymentMethodFormSheet } from '../../../components/records/PaymentMethodFormSheet';
import {
  getPaymentMethodIcon,
  PaymentMethodSheet,
} from '../../../components/records/PaymentMethodSheet';
import { useAppTheme } from '../../../theme/appTheme';
import { RecordSections, type RecordListProps } from './RecordSections';

export function PaymentMethodList(listProps: RecordListProps) {
  const { colors } = useAppTheme();
  const { paymentMethods } = useLedger();
  const { editedId, formSheetProps, targetSheetProps } = listProps.editor;
  return (
    <>
      <RecordSections
        {...listProps}
        kind="paymentMethod"
        records={paymentMethods}
        renderTile={({ id }) => <IconTile name={getPaymentMethodIcon(id)} color={colors.info} />}
      />
      <PaymentMethodFormSheet
        {...formSheetProps}
        paymentMethod={paymentMethods.find(({ id }) => id === editedId)}
      />
      <PaymentMethodSheet {...targetSheetProps} />
    </>
  );
}
