import { View } from 'react-native';

import { useFormField } from '../../components/forms/FieldFrame';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { SuggestionButton } from '../../components/forms/SuggestionButton';
import { AmountField, TextField } from '../../components/forms/TextField';
import { useConfirmDelete } from '../../components/hooks/useConfirmDelete';
import { useAmountText, useMoney } from '../../components/hooks/useMoney';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import type { EmergencyFundFormData } from '../../services/emergencyFundService';
import {
  useDeleteEmergencyFundMutation,
  useGetEmergencyFundFormDataQuery,
  useSaveEmergencyFundMutation,
} from '../../store/emergencyFundApi';
import { useAppTheme } from '../../theme/appTheme';
import { TargetPreview } from './components/TargetPreview';
import { createFundSchema, parseFundValues, type FundFormValues } from './fundFormValues';

const DEFAULT_COVERAGE_MONTHS = 6;

function EssentialMonthlyField({ average }: { average: number }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const averageText = useAmountText().formatAmountText(average);
  const { value, setValue } = useFormField<string>('essentialMonthly');
  return (
    <View style={tw`gap-1`}>
      <AmountField
        name="essentialMonthly"
        label={t('emergencyFund.form.essentialMonthly')}
        hint={t('emergencyFund.form.essentialHint')}
      />
      {average > 0 && value !== averageText && (
        <SuggestionButton
          label={t('emergencyFund.form.useAverage', { amount: money.format(average) })}
          onPress={() => setValue(averageText)}
        />
      )}
    </View>
  );
}

function FundForm({ fund, averages }: EmergencyFundFormData) {
  const t = useTranslate();
  const confirmDelete = useConfirmDelete();
  const { decimalCount, formatAmountText } = useAmountText();
  const [saveFund] = useSaveEmergencyFundMutation();
  const [deleteFund] = useDeleteEmergencyFundMutation();

  async function saveValues(values: FundFormValues) {
    await saveFund(parseFundValues(values, decimalCount)).unwrap();
    return { text: t('emergencyFund.form.saved') };
  }

  const confirmAndDelete = () =>
    confirmDelete({
      title: t('emergencyFund.delete.confirmTitle'),
      message: t('emergencyFund.delete.confirmMessage'),
      deleteRecord: () => deleteFund().unwrap(),
      successMessage: { text: t('emergencyFund.delete.done') },
    });

  return (
    <FormScreen
      title={t('navigation.EmergencyFund')}
      saveLabel={t('emergencyFund.form.save')}
      initialValues={{
        essentialMonthly: formatAmountText(fund?.essentialMonthly),
        coverageMonths: String(fund?.coverageMonths ?? DEFAULT_COVERAGE_MONTHS),
        currentSaved: formatAmountText(fund?.currentSaved),
        plannedMonthly: formatAmountText(fund?.plannedMonthly),
      }}
      validationSchema={createFundSchema(decimalCount)}
      onSave={saveValues}
      onDelete={fund ? confirmAndDelete : undefined}
    >
      <EssentialMonthlyField average={averages?.total ?? 0} />
      <TextField
        name="coverageMonths"
        label={t('emergencyFund.form.coverageMonths')}
        hint={t('emergencyFund.form.coverageHint')}
        unit={t('emergencyFund.form.monthUnit')}
        inputMode="numeric"
      />
      <AmountField name="currentSaved" label={t('emergencyFund.form.currentSaved')} />
      <AmountField name="plannedMonthly" label={t('emergencyFund.form.plannedMonthly')} />
      <TargetPreview />
    </FormScreen>
  );
}

export function EmergencyFundFormScreen(_props: RootScreenProps<'EmergencyFundForm'>) {
  const t = useTranslate();
  const query = useGetEmergencyFundFormDataQuery();
  return (
    <FormLoader title={t('navigation.EmergencyFund')} query={query}>
      {(formData) => <FundForm {...formData} />}
    </FormLoader>
  );
}
