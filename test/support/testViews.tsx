import { Buffer } from 'node:buffer';
import { useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

/** Pressing the pad draws a stroke. */
function SignaturePad({ ref, onStrokeEnd }) {
  const [hasStrokes, setHasStrokes] = useState(false);
  useImperativeHandle(ref, () => ({
    readPng: async () => (hasStrokes ? Buffer.from('signature').toString('base64') : null),
    clearStrokes: () => setHasStrokes(false),
  }));
  function drawStroke() {
    setHasStrokes(true);
    onStrokeEnd();
  }
  return <Pressable testID="signature-pad" onPress={drawStroke} />;
}

function HtmlPreview({ html }) {
  return <View testID="html-preview" html={html} />;
}

/** Changing the text selects that calendar date. */
function DatePicker({ value, onSelect }) {
  return <TextInput testID="date-picker" value={value} onChangeText={onSelect} />;
}

export const testViews = { SignaturePad, HtmlPreview, DatePicker };
