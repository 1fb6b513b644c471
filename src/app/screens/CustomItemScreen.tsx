export function CustomItemScreen() {
  return null;
}
