import { BackupCard } from '@/components/backup/BackupCard';
import { CountingNews, CountingProblems } from '@/components/counting/CountingCards';
import { GoalSuggestionCard } from '@/components/goal/GoalSuggestionCard';
import { GoalRing } from '@/components/home/GoalRing';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeFigures } from '@/components/home/HomeFigures';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeLayout } from '@/components/home/HomeLayout';
import { HomeScene } from '@/components/home/HomeScene';
import { RankSummary } from '@/components/home/RankSummary';
import { BoostTimer } from '@/components/rewards/BoostTimer';
import { SaverCard } from '@/components/rewards/SaverCard';

export function HomeScreen() {
  return (
    <HomeLayout
      sky={
        <>
          <HomeHeader />
          <GoalRing />
        </>
      }
      figures={<HomeFigures />}
      cards={
        <>
          {/* The Saver is gone by midnight, so it is never the card that is out of sight. */}
          <SaverCard />
          <CountingProblems />
          <BoostTimer />
          <CountingNews />
          <BackupCard />
          <GoalSuggestionCard />
        </>
      }
      scene={<HomeScene />}
      ground={
        <>
          <RankSummary />
          <HomeActions />
        </>
      }
    />
  );
}
