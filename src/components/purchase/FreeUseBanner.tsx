export function FreeUseBanner() {
  return null;
}
