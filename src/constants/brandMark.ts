/** A ring around a check mark, centered on the origin of `viewBox`. */
export const BRAND_MARK = {
  viewBox: '-50 -50 100 100',
  ringRadius: 29,
  ringWidth: 9,
  checkPath: 'M-13 1l9 9 17-19',
  checkWidth: 8,
};
