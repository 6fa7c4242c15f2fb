// A slash before a space separates two numbers. Any other slash is part of one.
const phonePattern = /([+(\s]*\d(?:[\d ().-]|\/(?! ))*)(?:,? *(?:ext\.?|x|#|,) *(\d+))?/i;

/**
 * Returns the `tel:` URL of the first number in `phone`, or null if it has none. An extension
 * follows a comma, which a dialer treats as a pause.
 */
export function createPhoneUrl(phone: string): string | null {
  const [, formattedNumber, extension] = phonePattern.exec(phone) ?? [];
  if (!formattedNumber) return null;
  // In an international number, "(0)" is a trunk prefix that must not be dialed.
  const number = formattedNumber.replace(/(\+.*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}

/** Returns null if `email` is empty. Encoding keeps "?" and "&" from starting mail headers. */
export function createEmailUrl(email: string): string | null {
  return email ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null;
}
