import { useFormikContext } from 'formik';

import { useTranslate } from '../../i18n/useTranslate';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FieldError } from './FieldFrame';

export function SaveFooter({
  label,
  errorMessage,
}: {
  label: string;
  errorMessage: string | null;
}) {
  const t = useTranslate();
  const { submitForm, submitCount, isValid } = useFormikContext();
  return (
    <>
      {errorMessage !== null && (
        <Banner tone="danger" title={t('common.notSavedTitle')} message={errorMessage} />
      )}
      {/* The invalid field can be scrolled out of view. */}
      {submitCount > 0 && !isValid && <FieldError message={t('common.checkFields')} />}
      <Button label={label} onPress={submitForm} />
    </>
  );
}
