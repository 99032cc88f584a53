import { StyleSheet, View } from 'react-native';

import { CountingProblems } from '@/components/counting/CountingCards';
import { SaverCard } from '@/components/rewards/SaverCard';
import { EveningLine } from '@/components/streak/EveningLine';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

import { NewsCard } from './NewsCard';

/** What is known soonest stands highest, so that a late card seldom moves an earlier one. */
export function HomeCards() {
  const fit = useSizeForHeight();
  return (
    <View style={[styles.cards, { paddingHorizontal: fit(6, 14) }]}>
      <SaverCard />
      <CountingProblems />
      <EveningLine />
      <NewsCard />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 5 },
});
