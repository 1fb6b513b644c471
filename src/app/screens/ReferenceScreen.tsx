export function ReferenceScreen() {
  return null;
}
