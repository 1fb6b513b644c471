export function SignatureScreen() {
  return null;
}
