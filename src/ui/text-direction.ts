const rightToLeftPattern = /[\u0590-\u08FF]/;

/** Stops a right-to-left name from reordering the date or other details that follow it. */
export function isolateDirection(text: string): string {
  return rightToLeftPattern.test(text) ? `\u2068${text}\u2069` : text;
}
