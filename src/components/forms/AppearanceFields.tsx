import { View } from 'react-native';

import { RECORD_COLORS } from '../../domain/category';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { Icon, IconTile, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, useFormField } from './FieldFrame';

interface ColorSwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({ color, label, isSelected, onPress }: ColorSwatchProps) {
  const { tw } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        tw`w-11 h-11 p-0.75 rounded-full border-2`,
        { borderColor: isSelected ? color : 'transparent' },
      ]}
    >
      <View
        style={[tw`flex-1 items-center justify-center rounded-full`, { backgroundColor: color }]}
      >
        {isSelected && <Icon name="checkmark" size={18} color="onFill" />}
      </View>
    </Touchable>
  );
}

/** Edits the Formik field `color`. */
export function ColorField() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { value, setValue } = useFormField<string>('color');
  const colorNames = Object.keys(RECORD_COLORS) as (keyof typeof RECORD_COLORS)[];
  return (
    <FieldFrame label={t('common.color')}>
      <View role="radiogroup" style={tw`flex-row flex-wrap`}>
        {colorNames.map((colorName) => (
          <ColorSwatch
            key={colorName}
            color={RECORD_COLORS[colorName]}
            label={t(`common.colors.${colorName}`)}
            isSelected={RECORD_COLORS[colorName] === value}
            onPress={() => setValue(RECORD_COLORS[colorName])}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Edits the Formik field `icon`, and tints the choice with the field `color`. */
export function IconField({ icons }: { icons: readonly IconName[] }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { value, setValue } = useFormField<string>('icon');
  const { value: color } = useFormField<string>('color');
  return (
    <FieldFrame label={t('common.icon')}>
      <View role="radiogroup" style={tw`flex-row flex-wrap`}>
        {icons.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={icon.replace('-outline', '').replace(/-/g, ' ')}
            aria-checked={icon === value}
            onPress={() => setValue(icon)}
            style={tw`w-11 h-11 items-center justify-center`}
          >
            <IconTile
              name={icon}
              size={38}
              color={icon === value ? color : colors.textMuted}
              isFilled={icon === value}
            />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
