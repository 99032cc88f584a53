import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AwayCard } from '@/components/counting/AwayCard';
import { CountingAdvice } from '@/components/counting/CountingAdvice';
import { StorageBanner } from '@/components/counting/StorageBanner';
import { GoalRing } from '@/components/home/GoalRing';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HourChart } from '@/components/home/HourChart';
import { RankSummary } from '@/components/home/RankSummary';
import { Sky } from '@/components/home/Sky';
import { TodayFigures } from '@/components/home/TodayFigures';
import { BoostTimer } from '@/components/rewards/BoostTimer';
import { SaverCard } from '@/components/rewards/SaverCard';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { GUTTER } from '@/styles/theme';

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const fit = useSizeForHeight();
  return (
    <View
      role="main"
      style={[styles.home, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Sky />
      <ScrollView contentContainerStyle={styles.content}>
        <HomeHeader />
        <RankSummary />
        <StorageBanner />
        <CountingAdvice place="home" />
        <View style={[styles.today, { gap: fit(8, 14) }]}>
          <GoalRing />
          <TodayFigures />
          <SaverCard />
          <BoostTimer />
          <AwayCard />
          <HourChart />
        </View>
      </ScrollView>
      <HomeActions />
    </View>
  );
}

const styles = StyleSheet.create({
  home: { flex: 1 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  today: { flexGrow: 1, justifyContent: 'space-evenly' },
});
