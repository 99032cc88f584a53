import { plural, t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import type { ShownHour } from '@/game/stats/shownHours';
import { useCorrection } from '@/hooks/day/useCorrection';
import type { DayRecord } from '@/types/day';
import { formatNumber, joinSentences } from '@/utils/format';
import { formatHour } from '@/utils/formatTime';
import { unitSymbol } from '@/utils/typing/quantity';

interface CorrectionSheetProps extends ShownHour {
  day: DayRecord;
  onClose: () => void;
}

export function CorrectionSheet({ day, hour, counted, takenOff, onClose }: CorrectionSheetProps) {
  const form = useCorrection({ date: day.date, hour }, counted, onClose);
  const countedSteps = formatNumber(counted);
  const count = formatNumber(takenOff);
  const corrected = day.isClosed
    ? plural(takenOff, { one: `You took off ${count}.`, other: `You took off ${count}.` })
    : plural(takenOff, {
        one: `${count} will come off at midnight.`,
        other: `${count} will come off at midnight.`,
      });

  return (
    <Sheet title={`${formatHour(hour)} – ${formatHour((hour + 1) % 24)}`} onClose={onClose}>
      <AppText>
        {joinSentences([
          plural(counted, {
            one: `Your phone counted ${countedSteps} step.`,
            other: `Your phone counted ${countedSteps} steps.`,
          }),
          takenOff > 0
            ? corrected
            : t`If some were a bus ride or a bumpy road, enter a lower count.`,
        ])}
      </AppText>
      <Field
        label={t`What you really walked`}
        unit={unitSymbol('hourSteps', 'metric')}
        inputMode="numeric"
        value={form.text}
        onChangeText={form.type}
        onSubmitEditing={form.save}
        error={form.error}
        hint={
          day.isClosed
            ? t`You keep your XP, streak and awards.`
            : t`Today’s steps never fall, so this applies at midnight. You keep your XP, streak and awards.`
        }
        testID="hour-input"
      />
      {form.isUnsaved && <StorageRefusal />}
      <Button label={t`Save`} onPress={form.save} testID="hour-save" />
      {takenOff < counted && (
        <Button
          label={t({
            message: 'I was not walking',
            comment: 'A button that sets an hour’s steps to 0.',
          })}
          kind="second"
          onPress={form.takeAllOff}
        />
      )}
      {takenOff > 0 && (
        <Button label={t`Undo correction`} kind="second" onPress={form.undo} testID="hour-undo" />
      )}
    </Sheet>
  );
}
