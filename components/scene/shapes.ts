import { LIGHTS, PAINTS, type Drawing } from '@/styles/scene/drawing';
import { mixColours, underLight } from '@/utils/colours';

/** A drawing in its place, and the light on it. */
export interface Piece {
  drawing: Drawing;
  transform?: string;
  light?: string;
  /** How far, from 0 to 1, its colours are paled before the light falls on them. */
  paling?: number;
  /** Of each mark by itself, since a group with an opacity costs Android a bitmap. */
  opacity?: number;
}

/** One SVG path with round caps and joins. On a phone it is one native view. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
  opacity?: number;
}

const isNamed = (paint: string): paint is keyof typeof PAINTS => paint in PAINTS;

export const shapesOf = (...pieces: Piece[]): Shape[] =>
  pieces.flatMap(({ drawing, light, paling = 0, ...placing }) =>
    drawing.map(([paint, d, strokeWidth]) => {
      const own = isNamed(paint) ? PAINTS[paint] : paint;
      const colour =
        light && !(paint in LIGHTS)
          ? underLight(mixColours(own, PAINTS.white, paling), light)
          : own;
      return strokeWidth
        ? { ...placing, d, fill: 'none', stroke: colour, strokeWidth }
        : { ...placing, d, fill: colour };
    }),
  );

const looksLike = (a: Shape, b: Shape) =>
  a.fill === b.fill && a.stroke === b.stroke && a.strokeWidth === b.strokeWidth;

/** Joins like shapes of things that do not overlap. Each thing keeps its order from back to front. */
export function mergeApart(things: Shape[][]): Shape[] {
  const waiting = things.map((shapes) => [...shapes]);
  const merged: Shape[] = [];
  // A shape is best held back while another thing has its like still to come.
  const likesToCome = (shape: Shape) =>
    waiting.filter((rest) => rest.findIndex((other) => looksLike(shape, other)) > 0).length;

  for (;;) {
    const [next] = waiting
      .flatMap((rest) => rest.slice(0, 1))
      .sort((a, b) => likesToCome(a) - likesToCome(b));
    if (!next) return merged;
    const alike = waiting.filter(([first]) => first && looksLike(first, next));
    merged.push({ ...next, d: alike.map((rest) => rest.shift()?.d).join('') });
  }
}
