import LottieView, { type AnimationObject } from 'lottie-react-native';
import { StyleSheet } from 'react-native';

export interface LottiePlayerProps {
  animation: AnimationObject;
  onFinish: () => void;
}

export function LottiePlayer({ animation, onFinish }: LottiePlayerProps) {
  return (
    <LottieView
      source={animation}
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
