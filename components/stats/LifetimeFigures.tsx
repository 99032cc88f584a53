import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { useAverage } from '@/hooks/stats/useAverage';
import { useLifetimeFigures } from '@/hooks/stats/useLifetimeFigures';
import { formatNumber, joinSentences } from '@/utils/format';

import { Footnote } from './Footnote';

function describeUnread(inWeek: number, inMonth: number) {
  const [weekCount, monthCount] = [formatNumber(inWeek), formatNumber(inMonth)];
  return joinSentences([
    inWeek > 0 &&
      plural(inWeek, {
        one: `The 7-day average may be too low: ${weekCount} day was not read in full.`,
        other: `The 7-day average may be too low: ${weekCount} days were not read in full.`,
      }),
    plural(inMonth, {
      one: `The 30-day average may be too low: ${monthCount} day was not read in full.`,
      other: `The 30-day average may be too low: ${monthCount} days were not read in full.`,
    }),
  ]);
}

export function LifetimeFigures() {
  const figures = useLifetimeFigures();
  const [week, month] = [useAverage(7), useAverage(30)];
  const hasUnreadDays = month.unreadDays > 0;
  return (
    <>
      {!figures.hasSteps && !figures.hasEarlierHistory && !hasUnreadDays && (
        <Banner
          tint="mintWash"
          icon="footsteps"
          title={t`No steps yet`}
          text={t`Take a walk with your phone, and this page fills in.`}
        />
      )}
      <Card>
        <FigureRow minWidth="50%">
          <Figure label={t`7-day average`} value={formatNumber(week.steps)} testID="average-7" />
          <Figure label={t`30-day average`} value={formatNumber(month.steps)} testID="average-30" />
        </FigureRow>
        {hasUnreadDays && <Footnote>{describeUnread(week.unreadDays, month.unreadDays)}</Footnote>}
        <FigureRow minWidth="50%">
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
        {figures.hasEarlierHistory && (
          <Footnote>{t`The averages, best day, streak and lifetime totals leave out earlier history.`}</Footnote>
        )}
      </Card>
    </>
  );
}
