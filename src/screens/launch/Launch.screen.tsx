import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import splashIcon from '@/assets/splash-icon.png';

/** Equals imageWidth in app.json, so that the mark stays still when the native splash hides. */
const MARK_SIZE = 180;

export function LaunchScreen(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-highlight">
      <StatusBar style="light" />
      <Image
        accessible
        accessibilityLabel="Tilth"
        source={splashIcon}
        style={{ width: MARK_SIZE, height: MARK_SIZE }}
      />
    </View>
  );
}
