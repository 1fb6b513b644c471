import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** Widths in points, divided by the text scale. */
const COMPACT_BELOW_WIDTH = 340;
const WIDE_FROM_WIDTH = 700;

interface Layout {
  fontScale: number;
  /** A narrow phone or large text: what sits side by side should stack. */
  isCompact: boolean;
  /** Room for two columns of cards. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const scaledWidth = dimensions.width / Math.max(fontScale, 1);
  return {
    fontScale,
    isCompact: scaledWidth < COMPACT_BELOW_WIDTH,
    isWide: scaledWidth >= WIDE_FROM_WIDTH,
  };
}
