import { plural, t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { earlierHistoryOf } from '@/game/stats/earlierHistory';
import { useAppState } from '@/hooks/common/useEngine';
import { formatDate, formatNumber } from '@/utils/format';

export function EarlierHistory() {
  const { days, steps, firstDate } = useAppState(({ walker }) => earlierHistoryOf(walker));
  if (!firstDate) return null;
  const [count, date] = [formatNumber(days), formatDate(firstDate)];
  return (
    <Card tint="pinkWash">
      <Figure
        label={t`Steps in earlier history`}
        value={formatNumber(steps)}
        testID="earlier-total"
      />
      <AppText variant="caption" tone="quiet" centred>
        {plural(days, { one: `${count} day since ${date}`, other: `${count} days since ${date}` })}
        {'\n'}
        {t`Not part of the lifetime figures`}
      </AppText>
    </Card>
  );
}
