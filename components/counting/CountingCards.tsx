import { useAppState } from '@/hooks/common/useEngine';
import { countingNewsOf } from '@/stores/countingNews';

import { AwayCard } from './AwayCard';
import { CountingAdvice } from './CountingAdvice';
import { EarlierStepsCard } from './EarlierStepsCard';
import { HealthCard } from './HealthCard';
import { StorageBanner } from './StorageBanner';

/** What stands in the way of counting or saving. */
export function CountingProblems() {
  return (
    <>
      <StorageBanner place="home" />
      <CountingAdvice place="home" />
    </>
  );
}

/** What counting has to tell or offer. */
export function CountingNews() {
  const news = useAppState(countingNewsOf);
  if (news === 'health') return <HealthCard />;
  if (news === 'earlier') return <EarlierStepsCard />;
  return news && <AwayCard />;
}
