import { t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { Backup } from '@/types/backup';
import { formatNumber } from '@/utils/format';

interface RestoreAdviceProps {
  backup: Backup;
}

export function RestoreAdvice({ backup }: RestoreAdviceProps) {
  const { backups } = useEngine();
  const isOnboarding = useAppState(({ phase }) => phase === 'onboarding');
  const doubt = useMemo(() => backups.doubtAbout(backup), [backups, backup]);
  if (doubt) {
    const [before, after] = [formatNumber(doubt.before), formatNumber(doubt.after)];
    return (
      <Banner
        icon="warning"
        title={t`This may be someone else’s backup`}
        text={t`Its days differ widely from yours over the same weeks. Your lifetime steps would go from ${before} to ${after}, and that cannot be undone.`}
        testID="backup-doubt"
      />
    );
  }
  return (
    <AppText>
      {isOnboarding
        ? t`Your phone will then ask for motion access, which Cairnstep needs to count your steps.`
        : t`It joins what is on this phone, hour by hour. A walk that both phones counted counts once.`}
    </AppText>
  );
}
