export function SketchScreen() {
  return null;
}
