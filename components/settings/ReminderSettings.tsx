import { plural, t } from '@lingui/core/macro';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Feedback } from '@/components/common/Feedback';
import { NotificationsDenied } from '@/components/common/NotificationsDenied';
import { Section } from '@/components/common/Section';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DAYS_BETWEEN_REMINDERS } from '@/game/reminders/plan';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import { TYPE } from '@/styles/typography';
import { clockTime } from '@/utils/clockTime';
import { formatNumber } from '@/utils/format';
import { formatTime } from '@/utils/formatTime';
import { indices } from '@/utils/numbers';

const TIMES = indices(24).flatMap((hour) =>
  [0, 15, 30, 45].map((minute) => clockTime(hour, minute)),
);

export function ReminderSettings() {
  const theme = useTheme();
  const { reminders } = useEngine();
  const { isOn, time, isBlocked, hasFailed } = useAppState(
    ({ walker: { profile }, notifications, remindersFailed }) => ({
      isOn: profile.remindersOn,
      time: profile.reminderTime,
      isBlocked: notifications === 'denied' || (profile.remindersOn && notifications === 'askable'),
      hasFailed: remindersFailed,
    }),
  );
  const count = formatNumber(DAYS_BETWEEN_REMINDERS);
  const [isRefused, setIsRefused] = useState(false);
  const report = (saving: Promise<boolean>) =>
    void saving.then((isSaved) => setIsRefused(!isSaved));

  return (
    <Section title={t`Reminders`}>
      <View style={styles.rows}>
        <SwitchRow
          title={t`Remind me to walk`}
          detail={plural(DAYS_BETWEEN_REMINDERS, {
            one: `At most one every ${count} day.`,
            other: `At most one every ${count} days.`,
          })}
          isOn={isOn}
          onChange={(value) => report(reminders.setOn(value))}
          testID="reminders-switch"
        />
        {isBlocked && <NotificationsDenied />}
        {isOn && (
          <>
            <AppText variant="strong">{t`Reminder time`}</AppText>
            <Picker
              aria-label={t`Reminder time`}
              accessibilityLabel={t`Reminder time`}
              selectedValue={time}
              onValueChange={(value) => report(reminders.setTime(value))}
              dropdownIconColor={theme.ink}
              itemStyle={{ color: theme.ink }}
              style={[styles.picker, { color: theme.ink, backgroundColor: theme.card }]}
            >
              {[...new Set([...TIMES, time])].sort().map((value) => (
                <Picker.Item key={value} value={value} label={formatTime(value)} />
              ))}
            </Picker>
          </>
        )}
        {isRefused && <StorageRefusal />}
        <Feedback
          text={
            hasFailed &&
            t`The phone didn’t take the change. Cairnstep tries again when it next opens.`
          }
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  picker: {
    ...TYPE.section,
    minHeight: 52,
    paddingHorizontal: 10,
    borderWidth: 0,
    borderRadius: RADIUS.button,
  },
});
