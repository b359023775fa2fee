/** Text limits count Unicode code points, as the server does. `text.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
