import Animated from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

export const AnimatedRect = Animated.createAnimatedComponent(Rect);
