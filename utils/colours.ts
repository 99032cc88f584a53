/** The red, green and blue of "#RRGGBB". */
export const channelsOf = (colour: string) =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

function blend(
  first: string,
  second: string,
  combine: (a: number, b: number) => number,
): `#${string}` {
  const others = channelsOf(second);
  const channels = channelsOf(first).map((value, index) => combine(value, others[index] ?? 0));
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** The colour a given part of the way, from 0 to 1, between two others. */
export const mixColours = (from: string, to: string, part: number) =>
  blend(from, to, (a, b) => a + (b - a) * part);

/** How a colour looks under a coloured light. White light leaves it as it is. */
export const underLight = (colour: string, light: string) =>
  blend(colour, light, (a, b) => (a * b) / 255);
