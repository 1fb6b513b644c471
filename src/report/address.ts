/** Joins the lines of an address with commas. */
export function formatAddressLine(address: string): string {
  return address.trim().replace(/[,\s]*[\r\n]\s*/g, ', ');
}
