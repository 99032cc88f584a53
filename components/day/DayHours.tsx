import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { canBeCorrected, shownHours } from '@/game/stats/shownHours';
import type { Day } from '@/types/day';
import { formatNumber } from '@/utils/format';
import { sum } from '@/utils/numbers';

import { CorrectionSheet } from './CorrectionSheet';
import { HourChart } from './HourChart';
import { HourRow } from './HourRow';

interface DayHoursProps {
  day: Day;
}

export function DayHours({ day }: DayHoursProps) {
  const [openHour, setOpenHour] = useState<number>();
  const hours = shownHours(day);
  const opened = hours.find(({ hour }) => hour === openHour);
  const rows = hours.filter(canBeCorrected);
  const withoutHour = day.counted.steps - sum(hours.map((hour) => hour.counted));

  const count = formatNumber(withoutHour);
  if (day.counted.steps === 0) return null;
  if (rows.length === 0) {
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
      <HourChart hours={hours} />
      {rows.map((hour) => (
        <HourRow key={hour.hour} {...hour} onOpen={setOpenHour} />
      ))}
      {opened && <CorrectionSheet day={day} {...opened} onClose={() => setOpenHour(undefined)} />}
    </Section>
  );
}
