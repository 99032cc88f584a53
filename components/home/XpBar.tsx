import { Bar } from '@/components/common/ProgressBar';
import { TOP_LEVEL, type Rank } from '@/config/ranks';
import { climbAt } from '@/game/climb/levels';
import { usePercentToPrize } from '@/hooks/home/useHome';
import { useGlidingFigure, type LiveFigure } from '@/hooks/home/useLiveFigure';
import { BAND_STYLES, STAR_BAR } from '@/styles/bands';
import { roundTo } from '@/utils/numbers';

const percentToPrize: LiveFigure = ({ totalXp }) => roundTo(climbAt(totalXp).fraction * 100, 1);

interface XpBarProps {
  rank: Rank;
  prize: string;
}

export function XpBar({ rank, prize }: XpBarProps) {
  return (
    <Bar
      label={`Progress to ${prize}`}
      percent={usePercentToPrize()}
      filled={useGlidingFigure(percentToPrize)}
      colors={rank.level === TOP_LEVEL ? STAR_BAR : BAND_STYLES[rank.band].bar}
    />
  );
}
