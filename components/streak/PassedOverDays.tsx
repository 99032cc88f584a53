import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { MOST_DAYS_PASSED_OVER } from '@/game/days/passOver';
import { PASS_OVER_REASONS } from '@/hooks/streak/streakWords';
import { usePassedOver } from '@/hooks/streak/useStreakHistory';
import type { DateKey } from '@/types/time';
import { formatDateRange, formatNumber } from '@/utils/format';

function describeRule(days: number) {
  const count = formatNumber(days);
  return plural(days, {
    one: `These days neither end a streak nor add to it. More than ${count} unseen day in a row does end it.`,
    other: `These days neither end a streak nor add to it. More than ${count} unseen days in a row do end it.`,
  });
}

interface PassedOverDaysProps {
  onLeave: () => void;
}

export function PassedOverDays({ onLeave }: PassedOverDaysProps) {
  const { navigate } = useNavigation();
  const { shown, showEarlier, today } = usePassedOver();
  if (shown.length === 0) return null;

  function openDay(date: DateKey) {
    onLeave();
    navigate('Day', { date });
  }

  return (
    <Section title={t({ message: 'Passed over', comment: 'Heading: days that a streak skipped.' })}>
      <AppText variant="label" tone="quiet">
        {describeRule(MOST_DAYS_PASSED_OVER)}
      </AppText>
      {shown.map((days) => (
        <ListRow
          key={days.last}
          title={formatDateRange(days, today)}
          detail={t(PASS_OVER_REASONS[days.reason])}
          onPress={() => openDay(days.first)}
          testID="passed-over"
        />
      ))}
      {showEarlier && (
        <Button label={t`Show earlier days`} kind="plain" compact onPress={showEarlier} />
      )}
    </Section>
  );
}
