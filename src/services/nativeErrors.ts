/** Returns the `code` that an Expo module puts on a rejection, such as `ERR_PICKER_CANCELLED`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
