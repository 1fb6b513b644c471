export function CoordinatesScreen() {
  return null;
}
