import { t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { useLifetimeFigures } from '@/hooks/stats/useLifetimeFigures';

export function LifetimeFigures() {
  const figures = useLifetimeFigures();
  return (
    <>
      {figures.isEmpty && (
        <Banner
          tint="mintWash"
          icon="footsteps"
          title={t`No steps yet`}
          text={t`Take a walk with your phone, and this page fills in.`}
        />
      )}
      <Card>
        <FigureRow minWidth="50%">
          <Figure label={t`7-day average`} value={figures.average7} testID="average-7" />
          <Figure label={t`30-day average`} value={figures.average30} testID="average-30" />
          <Figure
            label={[t`Best day`, figures.bestDate].filter(Boolean).join('\n')}
            value={figures.bestDay}
            testID="best-day"
          />
          <Figure label={t`Longest streak`} value={figures.longestStreak} testID="longest-streak" />
          <Figure label={t`Lifetime steps`} value={figures.steps} testID="lifetime-steps" />
          <Figure
            label={t`Lifetime distance`}
            value={figures.distance}
            testID="lifetime-distance"
          />
        </FigureRow>
      </Card>
    </>
  );
}
