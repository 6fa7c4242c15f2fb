const rightToLeftPattern = /[\u0590-\u08FF]/;

/**
 * Stops a right-to-left name from reordering the date that follows it. U+200E keeps the line
 * left-to-right, and U+2068 and U+2069 isolate the name.
 */
export function isolateDirection(text: string): string {
  return rightToLeftPattern.test(text) ? `\u200E\u2068${text}\u2069` : text;
}
