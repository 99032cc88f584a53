import { AwayCard } from './AwayCard';
import { ClockCard } from './ClockCard';
import { CountingAdvice } from './CountingAdvice';
import { EarlierStepsCard } from './EarlierStepsCard';
import { StorageBanner } from './StorageBanner';

/** What stands in the way of counting or saving. */
export function CountingProblems() {
  return (
    <>
      <StorageBanner place="home" />
      <CountingAdvice place="home" />
      <ClockCard />
    </>
  );
}

/** What counting has to tell or offer. */
export function CountingNews() {
  return (
    <>
      <AwayCard />
      <EarlierStepsCard />
    </>
  );
}
