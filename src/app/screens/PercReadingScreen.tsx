export function PercReadingScreen() {
  return null;
}
