import { AwayCard } from './AwayCard';
import { CountingAdvice } from './CountingAdvice';
import { StorageBanner } from './StorageBanner';

/** What stands in the way of counting or saving. */
export function CountingProblems() {
  return (
    <>
      <StorageBanner />
      <CountingAdvice place="home" />
    </>
  );
}

/** What counting has to tell or offer. */
export function CountingNews() {
  return <AwayCard />;
}
