import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { useLedger } from '../../../components/hooks/useLedger';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import {
  getPaymentMethodIcon,
  PaymentMethodSheet,
} from '../../../components/records/PaymentMethodSheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import type { ImportSelection } from '../hooks/useImportSelection';
import { NewRecordsRow } from './NewRecordsRow';

function DefaultPaymentMethodRow({ selection }: { selection: ImportSelection }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { id, name } = useLedger().getPaymentMethod(selection.defaultPaymentMethodId);
  const title = t('common.fieldValue', { label: t('common.paymentMethod'), value: name });
  return (
    <>
      <ListRow
        aria-label={title}
        title={title}
        subtitle={t('csv.preview.paymentMethodDescription', {
          count: selection.summary.missingPaymentMethodCount,
        })}
        isSubtitleMultiline
        leading={<IconTile name={getPaymentMethodIcon(id)} color={colors.info} />}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <PaymentMethodSheet
        isVisible={isSheetVisible}
        selectedId={id}
        onSelect={selection.setDefaultPaymentMethodId}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** What the import will create or change, and the choices that the user has about it. */
export function ImportOptions({ selection }: { selection: ImportSelection }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { newCategories, newPaymentMethods, missingPaymentMethodCount, shortenedRowCount } =
    selection.summary;
  const optionRows = [
    missingPaymentMethodCount > 0 && <DefaultPaymentMethodRow key="method" selection={selection} />,
    selection.duplicateRows.length > 0 && (
      <SwitchRow
        key="duplicates"
        label={t('csv.preview.includeDuplicates')}
        description={t('csv.preview.includeDuplicatesDescription', {
          count: selection.duplicateRows.length,
        })}
        leading={<IconTile name="copy-outline" color={colors.warningFill} />}
        isOn={selection.areDuplicatesIncluded}
        onChange={selection.setAreDuplicatesIncluded}
      />
    ),
    newCategories.length > 0 && (
      <NewRecordsRow key="categories" kind="newCategories" records={newCategories} />
    ),
    newPaymentMethods.length > 0 && (
      <NewRecordsRow key="methods" kind="newPaymentMethods" records={newPaymentMethods} />
    ),
  ];
  return (
    <>
      {optionRows.some(Boolean) && <ListCard>{optionRows}</ListCard>}
      {shortenedRowCount > 0 && (
        <Banner tone="info" message={t('csv.preview.shortened', { count: shortenedRowCount })} />
      )}
    </>
  );
}
