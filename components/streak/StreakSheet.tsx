import { t } from '@lingui/core/macro';

import { Sheet } from '@/components/common/Sheet';
import { SaverOffer } from '@/components/rewards/SaverOffer';

import { BestRuns } from './BestRuns';
import { DaysMet } from './DaysMet';
import { PassedOverDays } from './PassedOverDays';
import { StreakToday } from './StreakToday';

interface StreakSheetProps {
  onClose: () => void;
}

export function StreakSheet({ onClose }: StreakSheetProps) {
  return (
    <Sheet title={t`Your streak`} onClose={onClose}>
      <StreakToday />
      <SaverOffer />
      <DaysMet />
      <BestRuns />
      <PassedOverDays onLeave={onClose} />
    </Sheet>
  );
}
