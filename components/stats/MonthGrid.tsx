import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { WEEK, inWeeks, placeInWeek } from '@/game/stats/periods';
import type { ShownDay } from '@/game/stats/shownDays';
import { datesFrom, shiftDate } from '@/game/time/calendar';
import { useShownDates } from '@/hooks/stats/useShownDays';
import { useWeekGrid } from '@/hooks/stats/useWeekGrid';
import { firstWeekday } from '@/services/firstWeekday';
import type { DateKey } from '@/types/time';
import { formatWeekdayInitial } from '@/utils/format';

import { CalendarDay } from './CalendarDay';

interface MonthGridProps {
  first: DateKey;
  days: readonly ShownDay[];
}

export function MonthGrid({ first, days }: MonthGridProps) {
  const today = useShownDates().last;
  const { grid, textWidth } = useWeekGrid();
  const [weekStart] = useState(firstWeekday);
  const firstPlace = placeInWeek(first, weekStart);

  return (
    <View {...grid}>
      <View style={styles.week} aria-hidden testID="weekdays">
        {datesFrom(shiftDate(first, -firstPlace), WEEK).map((date, place) => (
          <AppText
            key={place}
            variant="caption"
            tone="quiet"
            centred
            style={[styles.place, styles.weekday]}
          >
            {formatWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
      {inWeeks(days, firstPlace).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, place) =>
            day ? (
              <CalendarDay
                key={place}
                {...day}
                dayOfMonth={days.indexOf(day) + 1}
                isToday={day.date === today}
                textWidth={textWidth}
              />
            ) : (
              <View key={place} style={styles.place} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  place: { flex: 1 },
  weekday: { paddingBottom: 4 },
});
