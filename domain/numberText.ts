const GUJARATI_DIGITS = '૦૧૨૩૪૫૬૭૮૯';
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function toLatinDigits(text: string): string {
  return text
    .replace(/[૦-૯]/g, (digit) => String(GUJARATI_DIGITS.indexOf(digit)))
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/**
 * Parses a decimal number in Latin, Gujarati or Devanagari digits, with a point or a comma as the
 * decimal separator. Returns `null` for any other `text`.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = toLatinDigits(text).trim().replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
