export function ProfileSignatureScreen() {
  return null;
}
