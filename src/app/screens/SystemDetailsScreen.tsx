export function SystemDetailsScreen() {
  return null;
}
