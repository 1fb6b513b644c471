import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import SignaturePad from 'signature_pad';

import type { SignaturePadProps } from '@/services/views/deviceViews';

import { getDataUrlPayload } from './base64';

const STROKE_MARGIN = 6;

function cropToStrokes(canvas: HTMLCanvasElement, pad: SignaturePad): string {
  const points = pad.toData().flatMap((stroke) => stroke.points);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const left = Math.min(...xValues) - STROKE_MARGIN;
  const top = Math.min(...yValues) - STROKE_MARGIN;
  const croppedCanvas = Object.assign(document.createElement('canvas'), {
    width: Math.max(...xValues) + STROKE_MARGIN - left,
    height: Math.max(...yValues) + STROKE_MARGIN - top,
  });
  croppedCanvas.getContext('2d')?.drawImage(canvas, -left, -top);
  return getDataUrlPayload(croppedCanvas.toDataURL());
}

export function BrowserSignaturePad({ ref, penColor, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);
  const handleStrokeEnd = useEffectEvent(() => onStrokeEnd());

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new SignaturePad(canvas, { penColor, minWidth: 1, maxWidth: 3 });
    pad.addEventListener('endStroke', () => handleStrokeEnd());
    padRef.current = pad;
    const resizeObserver = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth;
      canvas.height = canvas.offsetHeight;
      pad.redraw();
    });
    resizeObserver.observe(canvas);
    return () => {
      resizeObserver.disconnect();
      pad.off();
    };
  }, [penColor]);

  useImperativeHandle(ref, () => ({
    async readPng() {
      const [canvas, pad] = [canvasRef.current, padRef.current];
      return canvas && pad && pad.toData().length > 0 ? cropToStrokes(canvas, pad) : null;
    },
    clearStrokes: () => padRef.current?.clear(),
  }));

  return (
    <canvas
      ref={canvasRef}
      data-testid="signature-canvas"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
