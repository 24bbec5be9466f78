import { useAmountText } from '../hooks/useMoney';
import { useLedger } from '../hooks/useLedger';
import { Text } from '../Text';
import { TextBox, type TextBoxProps } from '../TextBox';
import { FieldFrame, useFormField, type FieldProps } from './FieldFrame';

type TextFieldProps = FieldProps &
  Omit<TextBoxProps, 'value' | 'isInvalid'> & {
    /** A unit after the text, such as "%" or "months". */
    unit?: string;
  };

export function TextField({ name, hint, unit, onChangeText, ...textBoxProps }: TextFieldProps) {
  const { value, errorMessage, setValue, markTouched } = useFormField<string>(name);
  return (
    <FieldFrame label={textBoxProps.label} hint={hint} errorMessage={errorMessage}>
      <TextBox
        trailing={unit !== undefined && <Text color="textMuted">{unit}</Text>}
        {...textBoxProps}
        value={value}
        isInvalid={errorMessage !== undefined}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
        // An untouched blank field reports its error on submit, so that blur never shifts the layout.
        onBlur={() => value !== '' && markTouched()}
      />
    </FieldFrame>
  );
}

/** Its value is text: see `createAmountSchema` and `useAmountText`. */
export function AmountField(props: TextFieldProps) {
  const { symbol } = useLedger().moneyFormatter;
  const { decimalCount, formatAmountText } = useAmountText();
  return (
    <TextField
      inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
      placeholder={formatAmountText(0)}
      leading={
        <Text weight="medium" color="textMuted">
          {symbol}
        </Text>
      }
      {...props}
    />
  );
}
