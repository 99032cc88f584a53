import { GoalRing } from '@/components/home/GoalRing';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeCards } from '@/components/home/HomeCards';
import { HomeFigures } from '@/components/home/HomeFigures';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeLayout } from '@/components/home/HomeLayout';
import { HomeScene } from '@/components/home/HomeScene';
import { RankSummary } from '@/components/home/RankSummary';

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
      cards={<HomeCards />}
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
