export function PercScreen() {
  return null;
}
