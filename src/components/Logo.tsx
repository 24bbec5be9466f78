import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '../theme/appTheme';
import { LOGO } from '../theme/logo';
import type { ColorName } from '../theme/palette';

export function Logo({ size, color = 'accent' }: { size: number; color?: ColorName }) {
  const inkColor = useAppTheme().colors[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <Circle {...LOGO.coin} fill="none" stroke={inkColor} strokeWidth={LOGO.strokeWidth} />
      <Path
        d={LOGO.stemPath}
        fill="none"
        stroke={inkColor}
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
      />
      <Path d={LOGO.leafletsPath} fill={inkColor} />
    </Svg>
  );
}
