import { useState } from 'react';
import { View } from 'react-native';

import type { ContributionDirection } from '../../domain/contribution';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { Button } from '../Button';
import { ContributionSheet } from './ContributionSheet';
import type { SavingsAccount } from './savingsAccount';

/** A screen's footer, with the sheet that its two buttons open. */
export function ContributionButtons({ account }: { account: SavingsAccount }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const [direction, setDirection] = useState<ContributionDirection>('add');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(chosenDirection: ContributionDirection) {
    setDirection(chosenDirection);
    setIsSheetVisible(true);
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        variant="neutral"
        label={t('savings.withdraw.action')}
        isDisabled={account.progress.saved === 0}
        onPress={() => openSheet('withdraw')}
        style={tw`grow px-4`}
      />
      <Button
        label={t('savings.add.action')}
        onPress={() => openSheet('add')}
        style={[tw`px-4`, { flexGrow: 2 }]}
      />
      <ContributionSheet
        account={account}
        direction={direction}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
