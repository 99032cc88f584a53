import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import type { ShownHour } from '@/game/stats/shownHours';
import { useCorrection } from '@/hooks/day/useCorrection';
import type { DayRecord } from '@/types/day';
import { formatCount, formatNumber } from '@/utils/format';
import { formatHour } from '@/utils/formatTime';

interface CorrectionSheetProps extends ShownHour {
  day: DayRecord;
  onClose: () => void;
}

export function CorrectionSheet({ day, hour, counted, takenOff, onClose }: CorrectionSheetProps) {
  const form = useCorrection({ date: day.date, hour }, counted, onClose);
  const corrected = day.isClosed
    ? `You took off ${formatNumber(takenOff)}.`
    : `${formatNumber(takenOff)} will come off at midnight.`;
  const invitation =
    counted > 0
      ? 'If some were a bus ride or a bumpy road, enter a lower count.'
      : 'There is nothing to take off.';

  return (
    <Sheet title={`${formatHour(hour)} – ${formatHour((hour + 1) % 24)}`} onClose={onClose}>
      <AppText>
        Your phone counted {formatCount(counted, 'step')}. {takenOff > 0 ? corrected : invitation}
      </AppText>
      <Field
        label="What you really walked"
        unit="steps"
        inputMode="numeric"
        value={form.text}
        onChangeText={form.type}
        onSubmitEditing={form.save}
        error={form.error}
        hint={`${day.isClosed ? '' : 'Today’s steps never fall, so this applies at midnight. '}You keep your XP, streak and awards.`}
        testID="hour-input"
      />
      {form.isUnsaved && <StorageRefusal />}
      <Button label="Save" onPress={form.save} testID="hour-save" />
      {takenOff > 0 && (
        <Button label="Undo correction" kind="second" onPress={form.undo} testID="hour-undo" />
      )}
    </Sheet>
  );
}
