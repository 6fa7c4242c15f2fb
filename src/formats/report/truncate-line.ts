/** Returns `text` on one line, with an ellipsis if it exceeds `maxLength` code points. */
export function truncateLine(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}
