import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlPreviewProps } from '@/services/views/deviceViews';

const LETTER_WIDTH_PX = 816;

export function BrowserHtmlPreview({ html }: HtmlPreviewProps) {
  const [size, setSize] = useState({ width: LETTER_WIDTH_PX, height: 0 });
  // An iframe ignores the viewport tag that a phone's web view fits to the screen.
  const contentWidth = Number(/name="viewport"[^>]*width=(\d+)/.exec(html)?.[1] ?? LETTER_WIDTH_PX);
  const scale = size.width / contentWidth;

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <iframe
        title="Report preview"
        sandbox=""
        srcDoc={html}
        width={contentWidth}
        height={size.height / scale || 0}
        style={{ position: 'absolute', border: 0, scale: String(scale), transformOrigin: '0 0' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
