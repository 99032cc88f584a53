import LottieView from 'lottie-react-native';
import { StyleSheet } from 'react-native';

import { ANIMATIONS, type BurstKind } from './animations';

export interface LottiePlayerProps {
  kind: BurstKind;
  onFinish: () => void;
}

export function LottiePlayer({ kind, onFinish }: LottiePlayerProps) {
  return (
    <LottieView
      source={ANIMATIONS[kind]}
      autoPlay
      loop={false}
      onAnimationFinish={onFinish}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});
