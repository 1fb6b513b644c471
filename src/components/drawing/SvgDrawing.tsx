import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';

import { fonts } from '@/constants/theme';

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

/** The font file is already semibold. Another weight makes Android substitute the system font. */
const FONT_PROPS = { fontFamily: fonts.semiBold, fontWeight: 'normal' };

/** The parser of react-native-svg leaves entities in text, so `&amp;` would show literally. */
function decodeEntities(node: XmlAST): XmlAST {
  const children = node.children.map((child) =>
    typeof child === 'string'
      ? child.replace(/&[#\w]+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
      : decodeEntities(child),
  );
  return { ...node, children };
}

/** Shows a drawing from `report/graphics`, fitted to its parent, which carries the label. */
export function SvgDrawing({ svg }: { svg: string }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <SvgAst ast={parse(svg, decodeEntities)} override={FONT_PROPS} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
