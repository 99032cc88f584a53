import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { shownHours } from '@/game/stats/shownHours';
import type { Day } from '@/types/day';
import { formatNumber } from '@/utils/format';
import { sum } from '@/utils/numbers';

import { CorrectionSheet } from './CorrectionSheet';
import { HourRow } from './HourRow';

const NOON = 12;
/** A few steps to the kitchen should not draw a full bar. */
const LEAST_FULL_BAR = 1000;

interface DayHoursProps {
  day: Day;
}

export function DayHours({ day }: DayHoursProps) {
  const [openHour, setOpenHour] = useState<number>();
  const hours = shownHours(day);
  const opened = hours.find(({ hour }) => hour === openHour);
  const most = Math.max(LEAST_FULL_BAR, ...hours.map((hour) => hour.steps));
  const withoutHour = day.counted.steps - sum(hours.map((hour) => hour.counted));

  const count = formatNumber(withoutHour);
  if (withoutHour > 0 && withoutHour === day.counted.steps) {
    return (
      <Section title={t`By hour`}>
        <AppText tone="quiet">{t`Only this day’s total was kept.`}</AppText>
      </Section>
    );
  }
  return (
    <Section title={t`By hour`} note={t`Tap one to correct it`}>
      {withoutHour > 0 && (
        <AppText tone="quiet">
          {plural(withoutHour, {
            one: `No hour was kept for ${count} step.`,
            other: `No hour was kept for ${count} steps.`,
          })}
        </AppText>
      )}
      <View style={styles.halves}>
        {[0, NOON].map((first) => (
          <View key={first} style={styles.half}>
            {hours.slice(first, first + NOON).map((hour) => (
              <HourRow key={hour.hour} {...hour} most={most} onOpen={setOpenHour} />
            ))}
          </View>
        ))}
      </View>
      {opened && <CorrectionSheet day={day} {...opened} onClose={() => setOpenHour(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', gap: 24, paddingTop: 8 },
  half: { flex: 1 },
});
