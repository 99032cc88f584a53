import type { Shape } from './shapes';

const SVG_NAMES: Record<string, string> = {
  stopColor: 'stop-color',
  strokeDasharray: 'stroke-dasharray',
  strokeDashoffset: 'stroke-dashoffset',
  strokeLinecap: 'stroke-linecap',
  strokeLinejoin: 'stroke-linejoin',
  strokeWidth: 'stroke-width',
};

/** An SVG element as text. Its attributes are named as react-native-svg names them. */
export function element<Attributes extends object>(
  name: string,
  attributes: Attributes,
  ...children: string[]
) {
  let text = `<${name}`;
  for (const key in attributes) {
    if (attributes[key] !== undefined) text += ` ${SVG_NAMES[key] ?? key}="${attributes[key]}"`;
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
