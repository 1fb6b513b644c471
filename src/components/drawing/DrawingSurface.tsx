import { useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type AccessibilityProps,
  type GestureResponderEvent,
} from 'react-native';

import { radius } from '@/constants/theme';
import type { Point } from '@/domain/drawing';
import { clampPoint } from '@/domain/drawingPoints';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/report/graphics/svg';

import { SvgDrawing } from './SvgDrawing';

interface DrawingSurfaceProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  label: string;
  aspectRatio: number;
  /** The drawing with the stroke in progress, which is empty between strokes. */
  renderSvg(stroke: Point[]): string;
  onStrokeEnd(stroke: Point[]): void;
  /** Shown under the drawing. */
  children?: ReactNode;
}

interface ActiveTouch {
  identifier: string;
  /** The drawing's top left corner, in page coordinates. */
  originX: number;
  originY: number;
  stroke: Point[];
}

/** Fits a drawing into the available space, and reports strokes as fractions of its size. */
export function DrawingSurface({
  label,
  aspectRatio,
  renderSvg,
  onStrokeEnd,
  children,
  ...accessibilityProps
}: DrawingSurfaceProps) {
  const { colors } = useTheme();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const [stroke, setStroke] = useState<Point[]>([]);
  // Several moves can arrive between two renders, so the handlers read the stroke from a ref.
  const touchRef = useRef<ActiveTouch | null>(null);

  const width = Math.min(area.width, area.height * aspectRatio);
  const height = width / aspectRatio;

  // Page coordinates stay valid when the finger leaves the view. `locationX` on Android does not.
  function extendStroke({ nativeEvent: { identifier, pageX, pageY } }: GestureResponderEvent) {
    const touch = touchRef.current;
    if (touch === null || touch.identifier !== identifier) return;
    const point = clampPoint([(pageX - touch.originX) / width, (pageY - touch.originY) / height]);
    touch.stroke = [...touch.stroke, point];
    setStroke(touch.stroke);
  }

  function startStroke(event: GestureResponderEvent): void {
    const { identifier, pageX, pageY, locationX, locationY } = event.nativeEvent;
    if (width === 0) return;
    Keyboard.dismiss();
    touchRef.current = {
      identifier,
      originX: pageX - locationX + (area.width - width) / 2,
      originY: pageY - locationY + (area.height - height) / 2,
      stroke: [],
    };
    extendStroke(event);
  }

  function finishStroke(): void {
    if (touchRef.current) onStrokeEnd(touchRef.current.stroke);
    touchRef.current = null;
    setStroke([]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      {...accessibilityProps}
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setArea(layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={finishStroke}
      onResponderTerminate={finishStroke}
    >
      <View style={[styles.drawing, { width, height, outlineColor: colors.inputBorder }]}>
        {children}
        <SvgDrawing svg={renderSvg(stroke)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  drawing: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.chip,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
});
