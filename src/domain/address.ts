/** Splits `418 Cedar Hollow Rd, Dripping Springs, TX` at its first comma or line break. */
export function splitAddress(address: string): { street: string; locality: string } {
  const separatorIndex = address.search(/[,\n]/);
  if (separatorIndex <= 0) return { street: address, locality: '' };
  return {
    street: address.slice(0, separatorIndex).trim(),
    locality: address.slice(separatorIndex + 1).trim(),
  };
}

/** Joins the lines of an address with commas. */
export function formatAddressLine(address: string): string {
  return address.trim().replace(/[,\s]*[\r\n]\s*/g, ', ');
}
