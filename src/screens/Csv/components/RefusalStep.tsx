import { EmptyState } from '../../../components/EmptyState';
import { useErrorMessage } from '../../../components/hooks/useErrorMessage';
import { IconIllustration } from '../../../components/Illustration';
import { ScrollScreen } from '../../../components/Screen';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useStartCsvImport } from '../hooks/useStartCsvImport';

export function RefusalStep({ error }: { error: unknown }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const getErrorMessage = useErrorMessage();
  const startCsvImport = useStartCsvImport();
  return (
    <ScrollScreen title={t('csv.import.title')} navigationButton="close">
      <EmptyState
        illustration={<IconIllustration icon="alert-circle-outline" color={colors.warningFill} />}
        title={t('csv.import.refusedTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('csv.import.chooseAnother'), onPress: startCsvImport }}
      />
    </ScrollScreen>
  );
}
