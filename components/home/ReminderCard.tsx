import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { NotificationsDenied } from '@/components/common/NotificationsDenied';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { DAYS_BETWEEN_REMINDERS } from '@/game/reminders/plan';
import { useAppState } from '@/hooks/common/useEngine';
import type { ReminderOffer } from '@/hooks/home/useReminderOffer';
import { formatNumber } from '@/utils/format';
import { formatTime } from '@/utils/formatTime';

function describeGap(days: number) {
  const count = formatNumber(days);
  return plural(days, {
    one: `At most one in ${count} day, and none once your goal is met.`,
    other: `At most one in ${count} days, and none once your goal is met.`,
  });
}

function describeTime(reminderTime: string) {
  const time = formatTime(reminderTime);
  return t`They come at ${time}, which you can change in Settings.`;
}

interface ReminderCardProps {
  offer: ReminderOffer;
}

export function ReminderCard({ offer: { accept, outcome, close } }: ReminderCardProps) {
  const { isOn, isAllowed, time } = useAppState(({ walker: { profile }, notifications }) => ({
    isOn: profile.remindersOn,
    isAllowed: notifications === 'granted',
    time: profile.reminderTime,
  }));
  const card = { onClose: close, testID: 'reminder-offer' };

  if (!isOn)
    return (
      <Banner
        {...card}
        tint="mintWash"
        title={t`A reminder to walk?`}
        text={describeGap(DAYS_BETWEEN_REMINDERS)}
        action={<Button label={t`Remind me`} compact onPress={accept} />}
        closeLabel={t`No reminders`}
      >
        {outcome === 'unsaved' && <StorageRefusal />}
      </Banner>
    );
  return isAllowed ? (
    <Banner
      {...card}
      tint="mintWash"
      icon="checkmark-circle"
      title={t`Reminders are on`}
      text={describeTime(time)}
    />
  ) : (
    <NotificationsDenied {...card} />
  );
}
