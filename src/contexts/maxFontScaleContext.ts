import { createContext } from 'react';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** The largest text scale in this part of the screen. Parts that do not scroll lower it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
