import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { earlierHistoryOf } from '@/game/stats/earlierHistory';
import { useAppState } from '@/hooks/common/useEngine';
import { formatCount, formatDate, formatNumber } from '@/utils/format';

export function EarlierHistory() {
  const { days, steps, firstDate } = useAppState(({ walker }) => earlierHistoryOf(walker));
  if (!firstDate) return null;
  return (
    <Card tint="pinkWash">
      <Figure label="Steps in earlier history" value={formatNumber(steps)} testID="earlier-total" />
      <AppText variant="caption" tone="quiet" centred>
        {formatCount(days, 'day')} since {formatDate(firstDate)}
        {'\n'}Not part of the lifetime figures
      </AppText>
    </Card>
  );
}
