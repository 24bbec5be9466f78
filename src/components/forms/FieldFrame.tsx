import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Text } from '../Text';

export interface FieldProps {
  /** The Formik field name. */
  name: string;
  label: string;
  hint?: string;
}

/** A Formik field, with its error translated and withheld until blur or submit. */
export function useFormField<Value>(name: string) {
  const getErrorMessage = useErrorMessage();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);
  return {
    value,
    errorMessage: touched && error ? getErrorMessage({ messageKey: error }) : undefined,
    setValue: (newValue: Value) => void setValue(newValue),
    markTouched: () => void setTouched(true),
  };
}

export function FieldError({ message }: { message: string }) {
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  errorMessage?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`gap-1.5`}>
      <Text variant="caption" weight="medium" color="textMuted">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const MAX_FIELD_ROW_FONT_SCALE = 1.3;

/** Places fields side by side in equal columns, or one above the other at large text sizes. */
export function FieldRow({ children }: { children: [ReactNode, ReactNode] }) {
  const { tw } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_FIELD_ROW_FONT_SCALE) {
    return (
      <View style={tw`gap-4`}>
        {children[0]}
        {children[1]}
      </View>
    );
  }
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`flex-1`}>{children[0]}</View>
      <View style={tw`flex-1`}>{children[1]}</View>
    </View>
  );
}
