export function SketchCard() {
  return null;
}
