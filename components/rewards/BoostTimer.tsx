import { Banner } from '@/components/common/Banner';
import { useBoost } from '@/hooks/rewards/useRewards';

export function BoostTimer() {
  const { minutesLeft } = useBoost();
  if (minutesLeft === 0) return null;
  return (
    <Banner
      tint="pinkWash"
      icon="flash"
      title={`2× XP · ${minutesLeft} min left`}
      testID="boost-timer"
    />
  );
}
