import { StyleSheet, View } from 'react-native';

import { SvgDrawing } from '@/components/drawing/SvgDrawing';
import { ToolButton } from '@/components/drawing/ToolButton';
import { Row } from '@/components/ui/Row';
import { diagramColors, sizes, spacing } from '@/constants/theme';
import { SKETCH_SYMBOLS } from '@/domain/drawing';
import { SKETCH_SYMBOL_NAMES } from '@/domain/sketch';
import type { SketchEditor } from '@/hooks/sketch/useSketchEditor';
import { renderSymbolSvg } from '@/report/graphics/sketchSymbols';

export function SketchTools({ editor }: { editor: SketchEditor }) {
  return (
    <Row style={styles.tools}>
      <View role="radiogroup" aria-label="Tool" style={styles.modes}>
        <ToolButton
          label="Move"
          icon="move"
          isSelected={editor.tool === 'move'}
          onPress={() => editor.setTool('move')}
        />
        <ToolButton
          label="Line"
          icon="resize"
          isSelected={editor.tool === 'line'}
          onPress={() => editor.setTool('line')}
        />
      </View>
      <Row canWrap gap="xs" style={styles.palette}>
        {SKETCH_SYMBOLS.map((symbol) => (
          <ToolButton
            key={symbol}
            label={SKETCH_SYMBOL_NAMES[symbol]}
            accessibilityLabel={`Add ${SKETCH_SYMBOL_NAMES[symbol]}`}
            onPress={() => editor.addSymbol(symbol)}
            style={styles.symbolButton}
          >
            <View style={styles.symbol}>
              <SvgDrawing svg={renderSymbolSvg(symbol)} />
            </View>
          </ToolButton>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'stretch' },
  modes: { gap: spacing.xs, maxHeight: 3 * sizes.button },
  palette: { flex: 1, alignItems: 'stretch' },
  symbolButton: { flexBasis: '30%' },
  symbol: { width: 44, height: 28, borderRadius: 6, backgroundColor: diagramColors.background },
});
