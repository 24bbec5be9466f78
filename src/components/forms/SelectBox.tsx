import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FIELD_BOX_CLASSES } from '../TextBox';
import { Touchable } from '../Touchable';

interface SelectBoxProps {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  leading?: ReactNode;
  isInvalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text box and opens a picker. */
export function SelectBox({ label, valueText, isInvalid, onClear, ...props }: SelectBoxProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const text = valueText ?? props.placeholder ?? t('common.choose');
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <View style={tw`justify-center`}>
      <Touchable
        aria-label={t('common.fieldValue', { label, value: text })}
        onPress={() => props.onPress()}
        style={tw.style(FIELD_BOX_CLASSES, isInvalid ? 'border-danger' : 'border-border')}
      >
        {props.leading}
        <Text
          weight="medium"
          color={valueText === null ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={tw.style('flex-1', isClearable && 'mr-7')}
        >
          {text}
        </Text>
        {!isClearable && <Icon name="chevron-down" size={16} color="textMuted" />}
      </Touchable>
      {isClearable && (
        <View style={tw`absolute right-0`}>
          <IconButton
            icon="close-circle"
            size={18}
            color="textMuted"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        </View>
      )}
    </View>
  );
}
