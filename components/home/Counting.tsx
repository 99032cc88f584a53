import { useCountedFigure, type TallyFigure } from '@/hooks/home/useTally';

interface CountingProps {
  figure: TallyFigure;
  format: (value: number) => string;
}

/** A live figure as bare text, so that a step redraws this and nothing around it. */
export function Counting({ figure, format }: CountingProps) {
  return format(useCountedFigure(figure));
}
