import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './deviceViews';

const PNG_URL_PREFIX = 'data:image/png;base64,';

/** Replaces the library's page, which has buttons and `<img src=null>`. The policy blocks requests. */
function createPadHtml(script: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>
html, body, #signature-pad, canvas { display: block; width: 100%; height: 100%; margin: 0; overflow: hidden; }
body { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
</style>
</head>
<body><div id="signature-pad"><canvas></canvas></div><script>${script}</script></body>
</html>`;
}

export function DeviceSignaturePad({ ref, penColor, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  // The page answers only once it has loaded, which a stroke proves.
  const hasStrokeRef = useRef(false);
  const pendingReadsRef = useRef<((base64: string | null) => void)[]>([]);

  const resolveReads = (base64: string | null) =>
    pendingReadsRef.current.splice(0).forEach((resolve) => resolve(base64));

  useImperativeHandle(ref, () => ({
    async readPng() {
      if (!hasStrokeRef.current) return null;
      return new Promise((resolve) => {
        pendingReadsRef.current.push(resolve);
        canvasRef.current?.readSignature();
      });
    },
    clearStrokes: () => canvasRef.current?.clearSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      customHtml={createPadHtml}
      penColor={penColor}
      minWidth={1.2}
      maxWidth={3}
      minDistance={2}
      trimWhitespace
      onEnd={() => {
        hasStrokeRef.current = true;
        onStrokeEnd();
      }}
      // The URL is `data:,` when a rotation has left every stroke outside the canvas.
      onOK={(url) =>
        resolveReads(url.startsWith(PNG_URL_PREFIX) ? url.slice(PNG_URL_PREFIX.length) : null)
      }
      onEmpty={() => resolveReads(null)}
      // The library reloads an empty page after the system ends the WebView's process.
      onLoadEnd={() => resolveReads(null)}
      showsVerticalScrollIndicator={false}
      webviewContainerStyle={styles.webView}
      webviewProps={{ startInLoadingState: false, overScrollMode: 'never' }}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
