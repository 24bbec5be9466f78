import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTranslate } from '../i18n/useTranslate';
import { useAppTheme } from '../theme/appTheme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';

export const FIELD_BOX_CLASSES =
  'flex-row items-center gap-2.5 px-3.5 min-h-12 rounded-field bg-surface border';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered text input. `label` is for screen readers; form fields also show it. */
export function TextBox({ label, leading, trailing, isInvalid, ...inputProps }: TextBoxProps) {
  const { tw, colors, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-accent' : 'border-border';
  return (
    <View style={tw.style(FIELD_BOX_CLASSES, isInvalid ? 'border-danger' : restingBorder)}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          tw`flex-1 min-w-0 px-0 py-3 text-text`,
          { fontFamily: FONT_FAMILIES.medium, fontSize: TEXT_VARIANTS.body.fontSize },
          { outlineStyle: 'solid', outlineWidth: 0 },
        ]}
      />
      {trailing}
    </View>
  );
}

interface SearchBoxProps extends Pick<TextBoxProps, 'label' | 'autoFocus' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <TextBox
      {...props}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="textMuted" />}
      trailing={
        props.value !== '' && (
          <View style={tw`-mr-3`}>
            <IconButton
              icon="close-circle"
              size={18}
              color="textMuted"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
