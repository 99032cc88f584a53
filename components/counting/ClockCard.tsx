import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { dateAt } from '@/game/time/calendar';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { formatDate } from '@/utils/format';

export function ClockCard() {
  const confirm = useAction(useEngine().motion.confirmClock);
  const dates = useAppState(
    ({ walker: { ledger, today } }) =>
      ledger.doubt && { shown: dateAt(ledger.seenAt, ledger.zone), open: today.date },
  );
  if (!dates) return null;
  return (
    <Banner
      icon="time"
      title={`Is today ${formatDate(dates.shown)}?`}
      text={`The phone’s clock went back from ${formatDate(dates.open)}. Steps still count. If it is wrong now, just put it right.`}
      testID="clock-card"
    >
      <ButtonRow>
        <Button
          label="Yes, move my days back"
          compact
          onPress={confirm.run}
          testID="clock-confirm"
        />
      </ButtonRow>
    </Banner>
  );
}
