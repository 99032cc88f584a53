import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import type { Run } from '@/game/streak/runs';
import { useTheme } from '@/hooks/common/useTheme';
import { useBestRuns } from '@/hooks/streak/useStreakHistory';
import { RADIUS } from '@/styles/theme';
import type { DateKey } from '@/types/time';
import { formatDate, formatDateRange, formatDays } from '@/utils/format';

const BAR_HEIGHT = 10;

function describeDates(run: Run, today: DateKey) {
  if (run.endedOn) return formatDateRange(run, today);
  const date = formatDate(run.first, today);
  return t({ message: `Going since ${date}`, comment: 'The streak that has not ended.' });
}

export function BestRuns() {
  const { runs, today } = useBestRuns();
  const { flame, gold } = useTheme();
  const [best] = runs;
  if (!best) return null;
  return (
    <Section title={t({ message: 'Best runs', comment: 'The longest streaks of days.' })}>
      {runs.map((run) => (
        <View key={run.first} accessible style={styles.run} testID="best-run">
          <View style={styles.words}>
            <AppText variant="strong">{formatDays(run.days)}</AppText>
            <AppText variant="label" tone="quiet" style={styles.dates}>
              {describeDates(run, today)}
            </AppText>
          </View>
          <View
            style={[
              styles.bar,
              {
                width: `${(run.days * 100) / best.days}%`,
                backgroundColor: run.endedOn ? gold : flame,
              },
            ]}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  run: { gap: 4, paddingVertical: 7 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  dates: { flexShrink: 1 },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.round },
});
