import { useMemo } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { Backup } from '@/types/backup';
import { formatCount, formatNumber } from '@/utils/format';

interface RestoreAdviceProps {
  backup: Backup;
}

export function RestoreAdvice({ backup }: RestoreAdviceProps) {
  const { backups } = useEngine();
  const isOnboarding = useAppState(({ phase }) => phase === 'onboarding');
  const doubt = useMemo(() => backups.doubtAbout(backup), [backups, backup]);
  if (doubt) {
    return (
      <Banner
        icon="warning"
        title="This may be someone else’s backup"
        text={`Its days differ widely from yours over the same weeks. Your total would go from ${formatNumber(doubt.before)} to ${formatCount(doubt.after, 'step')}, and that cannot be undone.`}
        testID="backup-doubt"
      />
    );
  }
  return (
    <AppText>
      {isOnboarding
        ? 'Your phone will then ask for motion access, which Cairnstep needs to count your steps.'
        : 'It joins what is on this phone, hour by hour. A walk that both phones counted counts once.'}
    </AppText>
  );
}
