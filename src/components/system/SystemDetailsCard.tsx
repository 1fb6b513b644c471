export function SystemDetailsCard() {
  return null;
}
