import { ListCard } from '../Card';
import { ChipGroup, type Choice } from '../Chip';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, useFormField, type FieldProps } from './FieldFrame';

export function ChoiceField<Value>({
  name,
  choices,
  ...frameProps
}: FieldProps & { choices: readonly Choice<Value>[] }) {
  const { value, errorMessage, setValue } = useFormField<Value>(name);
  return (
    <FieldFrame {...frameProps} errorMessage={errorMessage}>
      <ChipGroup choices={choices} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

export function SwitchField({ name, label, hint }: FieldProps) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <ListCard>
      <SwitchRow label={label} description={hint} isOn={value} onChange={setValue} />
    </ListCard>
  );
}
