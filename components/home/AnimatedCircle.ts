import Animated from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

export const AnimatedCircle = Animated.createAnimatedComponent(Circle);
