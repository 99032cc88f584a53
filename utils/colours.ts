/** The red, green and blue of "#RRGGBB". */
export const channelsOf = (colour: string) =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

/** The colour a given part of the way, from 0 to 1, between two others. */
export function mixColours(from: string, to: string, part: number) {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map(
    (value, index) => value + ((target[index] ?? 0) - value) * part,
  );
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}
