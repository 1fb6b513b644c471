import { StyleSheet, View } from 'react-native';
import { G, parse, Svg, type XmlAST } from 'react-native-svg';

import { fonts } from '@/constants/theme';
import { unescapeText } from '@/report/markup';

/**
 * Set on a group, because a native `Svg` does not pass `fontFamily` to its children. The font file
 * is already semibold, and another weight makes Android substitute the system font.
 */
const FONT_PROPS = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const;

/** The parser of react-native-svg leaves entities in text, so `&amp;` would show literally. */
function decodeEntities(node: XmlAST): XmlAST {
  const children = node.children.map((child) =>
    typeof child === 'string' ? unescapeText(child) : decodeEntities(child),
  );
  return { ...node, children };
}

/** Shows a drawing from `report/graphics`, fitted to its parent, which carries the label. */
export function SvgDrawing({ svg }: { svg: string }) {
  const root = parse(svg, decodeEntities);
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg {...root?.props}>
        <G {...FONT_PROPS}>{root?.children}</G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
