/** The arithmetic of EAN and UPC numbers. */

export function hasCheckDigit(digits: string): boolean {
  const sum = Array.from(digits, Number)
    .reverse()
    .reduce((total, digit, place) => total + digit * (place % 2 === 0 ? 1 : 3), 0);
  return sum % 10 === 0;
}

/** A UPC-A number is also written as the EAN-13 with a 0 in front. */
export function withoutEanZero(digits: string): string {
  return digits.replace(/^0(?=\d{12}$)/, '');
}

/** The 12-digit UPC-A that an 8-digit UPC-E stands for. Its seventh digit says where the zeros go. */
export function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const check = digits.charAt(7);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${check}`;
  if (mode >= '5') return `${digits.slice(0, 6)}0000${mode}${check}`;
  const cut = Number(mode) + 1;
  return `${digits.slice(0, cut)}00000${digits.slice(cut, 6)}${check}`;
}

/** The 8-digit form of a UPC-E written out in 12 or 13 digits. Any other text is returned as it is. */
export function shortUpcE(digits: string): string {
  const long = withoutEanZero(digits);
  if (long.length !== 12) return digits;
  const candidates = [
    long.slice(0, 3) + long.slice(8, 11) + long.charAt(3),
    `${long.slice(0, 4)}${long.slice(9, 11)}3`,
    `${long.slice(0, 5)}${long.charAt(10)}4`,
    long.slice(0, 6) + long.charAt(10),
  ].map((body) => body + long.charAt(11));
  return candidates.find((short) => expandUpcE(short) === long) ?? digits;
}
