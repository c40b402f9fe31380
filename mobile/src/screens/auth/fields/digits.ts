/** Replaces the Arabic-Indic, Persian and full-width digits of some keyboards with 0 to 9. */
export function normalizeDigits(text: string): string {
  // Each of these ranges starts at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}
