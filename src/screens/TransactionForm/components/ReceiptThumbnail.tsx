import { Image, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useReceiptSource } from '../hooks/useReceiptSource';

interface ReceiptThumbnailProps {
  fileName: string;
  index: number;
  isSelected?: boolean;
  onPress: () => void;
}

export function ReceiptThumbnail({ fileName, index, isSelected, onPress }: ReceiptThumbnailProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const source = useReceiptSource(fileName);
  return (
    <Touchable
      aria-label={t('transactionForm.receipts.view', { number: index + 1 })}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw.style(
        'w-11 h-11 p-px rounded-field border-2',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
    >
      <View
        style={tw`flex-1 items-center justify-center rounded-xl overflow-hidden bg-surfaceRaised`}
      >
        {/* Shows through while the image loads, or when its file is missing. */}
        <Icon name="receipt-outline" size={18} color="textMuted" />
        <Image source={source} resizeMethod="resize" style={tw`absolute w-full h-full`} />
      </View>
    </Touchable>
  );
}
