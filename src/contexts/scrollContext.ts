import type { View } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

/** Scrolls the screen so that `view` is in the middle of the area between header and footer. */
type ScrollToView = (view: View) => void;

export const [ScrollToViewContext, useScrollToView] =
  createRequiredContext<ScrollToView>('ScrollToViewContext');
