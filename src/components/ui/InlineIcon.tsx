import { use } from 'react';

import { MaxFontScaleContext } from '@/contexts/maxFontScaleContext';
import { useLayout } from '@/hooks/useLayout';

import { Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.5;

/** An icon within a line of text, which grows with that text. */
export function InlineIcon({ size, ...props }: Required<IconProps>) {
  const scale = Math.min(useLayout().fontScale, use(MaxFontScaleContext), MAX_ICON_SCALE);
  return <Icon {...props} size={size * scale} />;
}
