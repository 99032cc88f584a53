import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DayList } from '@/components/common/DayList';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { LifetimeFigures } from '@/components/stats/LifetimeFigures';
import { WeekChart } from '@/components/stats/WeekChart';
import { useWeek } from '@/hooks/stats/useStats';
import { formatNumber } from '@/utils/format';

const RESULTS = { met: 'Goal met', saved: 'Streak saved' };

export function StatsScreen() {
  const week = useWeek();
  const rows = week.daysSinceInstall.map(({ date, steps, result }) => ({
    date,
    value: formatNumber(steps),
    note: result ? RESULTS[result] : undefined,
  }));
  return (
    <Screen title="Stats">
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          disabled={!week.hasEarlier}
          onPress={week.showEarlier}
        />
        <AppText variant="section" centred aria-live="polite" style={styles.week}>
          {week.title}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          disabled={!week.hasLater}
          onPress={week.showLater}
        />
      </View>
      <View>
        <WeekChart days={week.days} />
        <AppText variant="caption" tone="quiet" centred>
          The dashed line is each day’s goal.
        </AppText>
      </View>
      <LifetimeFigures />
      <Section title="Day by day">
        <DayList days={rows.reverse()} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  week: { flex: 1 },
});
