import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  const { tw } = useAppTheme();
  const cardStyle = [tw`p-4 gap-3 rounded-card bg-surface border border-border`, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider({ isInset = false }: { isInset?: boolean }) {
  const { tw } = useAppTheme();
  return <View style={tw.style('h-px bg-border', isInset && 'mx-4')} />;
}

/** A card of rows with a divider between each pair. Rows bring their own padding. */
export function ListCard({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  return (
    <Card style={tw`p-0 gap-0 overflow-hidden`}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard` look-alike in a virtualized list, where rows cannot share a parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const { tw } = useAppTheme();
  return (
    <View
      style={tw.style(
        'bg-surface border-l border-r border-border overflow-hidden',
        isFirst && 'border-t rounded-t-card',
        isLast && 'border-b rounded-b-card',
      )}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}
