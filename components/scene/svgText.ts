import type { Shape } from './shapes';

/** An SVG element as text. Its attributes are named as react-native-svg names them. */
export function element(name: string, attributes: object, ...children: string[]) {
  let text = '<' + name;
  for (const [key, value] of Object.entries(attributes)) {
    const attribute = key.replace(/^(stroke|stop)(.+)/, (_, a, b) => `${a}-${b.toLowerCase()}`);
    if (value !== undefined) text += ` ${attribute}="${value}"`;
  }
  return `${text}>${children.join('')}</${name}>`;
}

export const pathsOf = (shapes: Shape[]) => shapes.map((shape) => element('path', shape)).join('');

/** From the top down. A fill or a stroke takes it as `url(#id)`. */
export const gradientOf = (id: string, colours: readonly string[], offsets: readonly number[]) =>
  element(
    'linearGradient',
    { id, x1: 0, y1: 0, x2: 0, y2: 1 },
    ...colours.map((stopColor, index) => element('stop', { offset: offsets[index], stopColor })),
  );

export const svgOf = (
  frame: { viewBox: string; width?: number; height?: number },
  ...children: string[]
) =>
  element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      ...frame,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    },
    ...children,
  );
