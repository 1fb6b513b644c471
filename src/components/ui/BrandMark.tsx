import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={brandColors.navy} />
      <Circle cx={50} cy={50} r={29} stroke={brandColors.orange} strokeWidth={9} fill="none" />
      <Path
        d="M37 51l9 9 17-19"
        stroke={brandColors.white}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
