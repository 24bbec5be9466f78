import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatShare } from '../../i18n/formatShare';
import { useAppTheme } from '../../theme/appTheme';
import { Amount } from '../Amount';
import { Card } from '../Card';
import { useLedger } from '../hooks/useLedger';
import { ProgressBar } from '../ProgressBar';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { BreakdownProps } from './CategoryBreakdown';

/** One bar for each payment method, scaled to the largest. Each opens its transactions. */
export function PaymentMethodBars({ title, type, period, breakdown }: BreakdownProps) {
  const { tw, colors } = useAppTheme();
  const navigation = useNavigation();
  const { getPaymentMethod } = useLedger();
  const largestAmount = breakdown.paymentMethods[0]?.amount ?? 0;
  return (
    <>
      <SectionLabel title={title} />
      <Card style={tw`py-2 gap-0`}>
        {breakdown.paymentMethods.map(({ id, amount }) => (
          <Touchable
            key={id}
            onPress={() =>
              navigation.navigate('TransactionSearch', {
                filter: { ...period, type, paymentMethodIds: [id] },
              })
            }
            style={tw`min-h-11 py-2 gap-1.5`}
          >
            <View style={tw`flex-row items-center gap-2`}>
              <Text variant="caption" weight="medium" numberOfLines={1} style={tw`shrink`}>
                {getPaymentMethod(id).name}
              </Text>
              <Text variant="caption" color="textMuted" style={tw`grow`}>
                {formatShare(amount, breakdown.total)}
              </Text>
              <Amount amount={amount} variant="caption" style={tw`shrink-0`} />
            </View>
            <ProgressBar ratio={amount / largestAmount} color={colors.infoFill} />
          </Touchable>
        ))}
      </Card>
    </>
  );
}
