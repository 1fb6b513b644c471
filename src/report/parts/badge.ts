import type { ItemStatus } from '@/domain/inspection';
import { convertToItemStatus, STATUS_LABELS, type OverallResult } from '@/domain/result';

import type { Box } from '../layout/box';
import { markup, type Markup } from '../markup';

export type BadgeStatus = ItemStatus | OverallResult;

export const BADGE_HEIGHT = 22;
/** Holds the widest badge, "Not inspected". */
export const BADGE_WIDTH = 111;

const DISC = markup`<circle class="icon-shape" cx="8" cy="8" r="8"/>`;
const TRIANGLE = markup`<path class="icon-shape" d="M6.7 1.3a1.5 1.5 0 0 1 2.6 0l6.5 11.5a1.5 1.5 0 0 1-1.3 2.2h-13a1.5 1.5 0 0 1-1.3-2.2z"/>`;

const ICONS: Record<ItemStatus, { shape: Markup; glyphPath: string }> = {
  pass: { shape: DISC, glyphPath: 'M4.6 8.3l2.3 2.3 4.5-4.9' },
  concern: { shape: TRIANGLE, glyphPath: 'M8 5.4v3.6M8 12v.1' },
  fail: { shape: DISC, glyphPath: 'M5.4 5.4l5.2 5.2M10.6 5.4l-5.2 5.2' },
  na: { shape: DISC, glyphPath: 'M4.8 8h6.4' },
  unanswered: { shape: DISC, glyphPath: 'M4.4 8h.1M8 8h.1M11.5 8h.1' },
};

/** Takes its colors from the enclosing `solid-*` element. */
export function createStatusIcon(status: BadgeStatus, size: number): Box {
  const { shape, glyphPath } = ICONS[convertToItemStatus(status)];
  const glyph = markup`<path class="icon-glyph" d="${glyphPath}"/>`;
  return {
    height: size,
    content: markup`<svg viewBox="0 0 16 16" width="${size}" height="${size}" aria-hidden="true">${shape}${glyph}</svg>`,
  };
}

export function createBadge(status: BadgeStatus): Box {
  const icon = createStatusIcon(status, 11).content;
  return {
    height: BADGE_HEIGHT,
    content: markup`<div class="badge solid-${convertToItemStatus(status)}">${icon}${STATUS_LABELS[status]}</div>\n`,
  };
}
