export function CodePacksScreen() {
  return null;
}
