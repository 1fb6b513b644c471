import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brandMark';
import { brandColors } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK.viewBox} aria-hidden>
      <Rect x={-50} y={-50} width={100} height={100} rx={24} fill={brandColors.navy} />
      <Circle
        r={BRAND_MARK.ringRadius}
        stroke={brandColors.orange}
        strokeWidth={BRAND_MARK.ringWidth}
        fill="none"
      />
      <Path
        d={BRAND_MARK.checkPath}
        stroke={brandColors.white}
        strokeWidth={BRAND_MARK.checkWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
