import type { Theme, Tone } from '@/constants/theme';

import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
};

export function getToneColors({ colors, statusColors }: Theme, tone: Tone) {
  return {
    info: { tint: colors.primaryTint, onTint: colors.link },
    warning: statusColors.concern,
    danger: statusColors.fail,
    success: statusColors.pass,
  }[tone];
}
