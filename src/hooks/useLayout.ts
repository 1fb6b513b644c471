import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** In points. Widths are divided by the text scale. */
const NARROW_BELOW_WIDTH = 240;
const COMPACT_BELOW_WIDTH = 340;
const WIDE_FROM_WIDTH = 700;
const SHORT_BELOW_HEIGHT = 500;

interface Layout {
  fontScale: number;
  /** A narrow phone or large text: what sits side by side should stack. */
  isCompact: boolean;
  /** Very large text on a phone: decorative icons give their width to the words. */
  isNarrow: boolean;
  /** A phone in landscape: bars move to the side or share a row. */
  isShort: boolean;
  /** Room for two columns of cards. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const scaledWidth = dimensions.width / Math.max(fontScale, 1);
  const isShort = dimensions.height < SHORT_BELOW_HEIGHT && dimensions.width > dimensions.height;
  return {
    fontScale,
    isCompact: scaledWidth < COMPACT_BELOW_WIDTH,
    isNarrow: scaledWidth < NARROW_BELOW_WIDTH,
    isShort,
    isWide: scaledWidth >= WIDE_FROM_WIDTH && !isShort,
  };
}
