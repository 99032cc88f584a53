import { memo } from 'react';

import { Figure } from '@/components/common/Figure';
import { useCountUp } from '@/hooks/common/useCountUp';

interface CountingFigureProps {
  value: number;
  format: (value: number) => string;
  label: string;
  testID: string;
}

export const CountingFigure = memo(function CountingFigure({
  value,
  format,
  ...figure
}: CountingFigureProps) {
  return <Figure {...figure} value={format(useCountUp(value))} />;
});
