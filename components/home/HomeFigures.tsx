import { View } from 'react-native';

import { NoticeSpot } from '@/components/notices/NoticeSpot';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

import { LastSevenDays } from './LastSevenDays';
import { TodayFigures } from './TodayFigures';

export function HomeFigures() {
  const fit = useSizeForHeight();
  return (
    <View
      style={{
        gap: fit(4, 10),
        paddingTop: fit(4, 14),
        paddingBottom: fit(4, 8),
        paddingHorizontal: 16,
      }}
    >
      <NoticeSpot>
        <TodayFigures />
      </NoticeSpot>
      <LastSevenDays />
    </View>
  );
}
