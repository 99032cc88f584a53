import { useCountedFigure, type LiveFigure } from '@/hooks/home/useLiveFigure';

interface CountingProps {
  figure: LiveFigure;
  format: (value: number) => string;
}

/** A live figure as bare text, so that a step redraws this and nothing around it. */
export function Counting({ figure, format }: CountingProps) {
  return format(useCountedFigure(figure));
}
