import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of a `forwardRef` component, which both text components are in react-native-web. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** react-native-web fixes `fontScale` at 1. This applies a phone's scaling rules in its place. */
export function simulateTextScale(fontScale: number): void {
  if (fontScale === 1) return;
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
export function simulateNotch(): void {
  const textContent = '[style*="safe-area-inset"] { padding: 47px 0 34px !important; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
