export function OverrideScreen() {
  return null;
}
