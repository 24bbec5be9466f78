import { FormikProvider, type FormikValues } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Sheet, type SheetProps } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { SaveFooter } from './SaveFooter';
import { useConfirmDiscard, useSavingForm, type SavingFormOptions } from './useSavingForm';

interface SheetFormProps<Values> extends SavingFormOptions<Values> {
  saveLabel: string;
  /** Fields. They read the form through Formik's context. */
  children: ReactNode;
}

interface SheetFormCallbacks {
  onSaved: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function SheetForm<Values extends FormikValues>({
  saveLabel,
  children,
  onSaved,
  onDirtyChange,
  ...formOptions
}: SheetFormProps<Values> & SheetFormCallbacks) {
  const { formik, saveErrorMessage } = useSavingForm(formOptions, onSaved);
  useEffect(() => onDirtyChange(formik.dirty), [formik.dirty, onDirtyChange]);
  return (
    <FormikProvider value={formik}>
      <SheetBody footer={<SaveFooter label={saveLabel} errorMessage={saveErrorMessage} />}>
        {children}
      </SheetBody>
    </FormikProvider>
  );
}

/** A short form in a sheet. It starts from `initialValues` each time it opens. */
export function FormSheet<Values extends FormikValues>({
  isVisible,
  title,
  onClose,
  ...formProps
}: SheetFormProps<Values> & Omit<SheetProps, 'isTall'>) {
  const confirmDiscard = useConfirmDiscard();
  const isDirtyRef = useRef(false);
  // A sheet that reopens during its closing animation is still mounted; the key resets its form.
  const [opening, setOpening] = useState({ isVisible, count: 0 });
  if (opening.isVisible !== isVisible) {
    setOpening({ isVisible, count: opening.count + Number(isVisible) });
  }

  async function requestClose() {
    if (!isDirtyRef.current || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={requestClose}>
      <SheetForm
        key={opening.count}
        {...formProps}
        onSaved={onClose}
        onDirtyChange={(isDirty) => void (isDirtyRef.current = isDirty)}
      />
    </Sheet>
  );
}
