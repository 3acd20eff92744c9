import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';
import { guardPress } from '@/feedback/doubleTap';

interface PressableProps extends Omit<NativePressableProps, 'onPress'> {
  onPress: () => void;
  /** Accepts the second tap of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/** React Native's Pressable with the double-tap guard. */
export function Pressable({ onPress, isRepeatable, ...props }: PressableProps): ReactNode {
  return <NativePressable onPress={guardPress(onPress, isRepeatable)} {...props} />;
}
