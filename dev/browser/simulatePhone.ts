import type { ComponentType, ReactNode } from 'react';
import {
  Appearance,
  Dimensions,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** Changes the props of every instance of a react-native-web component, which is a `forwardRef`. */
function mapProps<Props>(component: ComponentType<Props>, map: (props: Props) => Props): void {
  const forwardRef = component as unknown as { render(props: Props, ref: unknown): ReactNode };
  const { render } = forwardRef;
  forwardRef.render = (props, ref) => render(map(props), ref);
}

function addStyleRule(textContent: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

function scaleText<Props extends ScalingProps>(props: Props, fontScale: number): Props {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** react-native-web fixes `fontScale` at 1. This applies a phone's scaling rules instead. */
export function simulateTextScale(fontScale: number): void {
  if (fontScale === 1) return;
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  mapProps(Text, (props) => scaleText(props, fontScale));
  mapProps(TextInput, (props) => scaleText(props, fontScale));
}

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
export function simulateNotch(): void {
  addStyleRule(`[style*="safe-area-inset"] {
    padding: 47px 0 34px !important;
    @media (orientation: landscape) and (max-height: 500px) { padding: 0 47px 21px !important; }
  }`);
}

/** react-native-web takes any scroll for a drag, so it blurs a field that scrolls into view. */
export function keepFocusWhileScrolling(): void {
  mapProps(ScrollView, (props) => ({ ...props, keyboardDismissMode: 'none' as const }));
}

/**
 * On every render, react-native-web's `useColorScheme` reads its media query and subscribes again,
 * and either can lose a pending change event. A separate query with one listener loses none.
 */
export function forwardColorSchemeChanges(): void {
  const listeners = new Set<Parameters<typeof Appearance.addChangeListener>[0]>();
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', ({ matches }) =>
    listeners.forEach((listener) => listener({ colorScheme: matches ? 'dark' : 'light' })),
  );
  Object.assign(Appearance, {
    addChangeListener(listener: Parameters<typeof listeners.add>[0]) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}

/**
 * On a phone a covered screen keeps its layout. The web navigator gives it `display: none`, where
 * FlashList measures every card as 0 px high and therefore mounts them all.
 */
export function keepCoveredScreenLayout(): void {
  const selector = '[aria-hidden="true"][style*="display: none"]';
  addStyleRule(`${selector} { display: flex !important; visibility: hidden; }`);
}

/** A phone's multiline input grows with its text. A textarea keeps its height by default. */
export function simulateGrowingInputs(): void {
  addStyleRule('textarea { field-sizing: content; }');
}
