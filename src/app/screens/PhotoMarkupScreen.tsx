export function PhotoMarkupScreen() {
  return null;
}
